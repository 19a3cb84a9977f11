import { useRef } from 'react';
import type { LocalFile } from '../../../src/platform/files';
import { showSystemSheet } from './showSystemSheet';

function SharedFile({ file }: { file: LocalFile }) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const isHtml = file.mimeType === 'text/html';
  return (
    <>
      <p className="shared-file-name">{file.name}</p>
      {(isHtml || navigator.pdfViewerEnabled) && (
        <div className="shared-file-page">
          <iframe ref={frameRef} title={file.name} src={file.uri} />
        </div>
      )}
      <footer>
        {isHtml && (
          <button onClick={() => frameRef.current?.contentWindow?.print()}>Save as PDF</button>
        )}
        <a href={file.uri} download={isHtml ? `${file.name}.html` : file.name}>
          {isHtml ? 'Download HTML' : 'Download'}
        </a>
      </footer>
    </>
  );
}

export function showShareSheet(file: LocalFile): Promise<void> {
  return showSystemSheet('Share', <SharedFile file={file} />);
}
