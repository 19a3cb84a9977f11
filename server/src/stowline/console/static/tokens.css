/* The colours of the app's src/theme/tokens.ts. */
:root {
  color-scheme: light dark;
  --primary-fill: #6265f0;
  --header-chip: #4e51c0;
  --danger-fill: #e11d48;
  --on-fill: #ffffff;
  --background: #f8fafc;
  --card: #ffffff;
  --raised: #f1f5f9;
  --text: #0f172a;
  --secondary-text: #58687e;
  --card-border: #dbeafe;
  --input-border: #7c8ba1;
  --primary: #5558e3;
  --primary-tint: #ebecfd;
  --success: #047857;
  --success-tint: #e1f6ef;
  --warning: #b45309;
  --warning-tint: #fef3e0;
  --danger: #be123c;
  --danger-tint: #fee7eb;
  --info: #1d4ed8;
  --info-tint: #e6effe;
  --neutral: #475569;
  --neutral-tint: #e2e8f0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --card: #1e293b;
    --raised: #334155;
    --text: #f1f5f9;
    --secondary-text: #a9b6c7;
    --card-border: #334155;
    --input-border: #718198;
    --primary: #8b95f9;
    --primary-tint: #273152;
    --success: #10b981;
    --success-tint: #1c3b44;
    --warning: #f59e0b;
    --warning-tint: #393835;
    --danger: #fb7185;
    --danger-tint: #392c3f;
    --info: #60a5fa;
    --info-tint: #223452;
    --neutral: #cbd5e1;
    --neutral-tint: #334155;
  }
}
