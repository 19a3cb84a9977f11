import { useState } from 'react';
import markUrl from '../../../assets/mark.svg';
import type { Samples } from '../settings';
import { enterText, type SignInField } from './appDocument';
import { BarcodeList } from './BarcodeList';
import { DeviceControls } from './DeviceControls';
import { Inbox } from './Inbox';
import { LoginList } from './LoginList';

export interface PanelProps {
  serverUrl: string;
  samples: Samples;
  /** Set where the panel covers the app, and so must close before it acts on it. */
  onClose?(): void;
}

export function Panel({ serverUrl, samples, onClose }: PanelProps) {
  const [status, setStatus] = useState('Choose a test login to begin.');

  function fillSignInField(field: SignInField, text: string): void {
    onClose?.();
    setStatus(enterText(field, text) === 'typed' ? `Typed ${text}` : `Copied ${text}`);
  }

  return (
    <aside className="panel">
      <header>
        <img src={markUrl} alt="" />
        <div>
          <h1>Stowline</h1>
          <p>Development preview</p>
        </div>
        <a href={`${serverUrl}/console`} target="_blank" rel="noreferrer">
          Console
        </a>
        {onClose && <button onClick={onClose}>Close</button>}
      </header>
      <div className="panel-sections">
        <Inbox onUseCode={code => fillSignInField('code', code)} />
        <LoginList logins={samples.logins} onSelect={email => fillSignInField('email', email)} />
        <DeviceControls pushMessage={samples.pushMessage} onAction={onClose} onStatus={setStatus} />
        <BarcodeList barcodes={samples.barcodes} onAction={onClose} onStatus={setStatus} />
      </div>
      <footer role="status">{status}</footer>
    </aside>
  );
}
