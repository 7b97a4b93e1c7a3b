:root {
  color-scheme: light dark;
  --background: linear-gradient(150deg, #ffd3da, #ececfb 50%, #d3f8d6);
  --page: #ececfb;
  --emergency-page: #fff4f3;
  --surface: #fff;
  --field: #f7f9fc;
  --text: #2e3a59;
  --secondary-text: #59657f;
  --divider: #e4e9f2;
  --border: #8792a8;
  --primary: #2565b8;
  --link: #1f569e;
  --danger: #b92b27;
  --danger-text: #b92b27;
  --alert: #8f1d1a;
  --alert-tint: #fdecea;
  --warning: #964806;
  --warning-tint: #fff1e0;
  --banner: #2e3a59;
  --shadow: 0 2px 10px #2e3a5912;
}

/* A tone sets `--tone` for filled shapes, `--tint` behind icons, and `--accent` on the tint. */
:root,
.tone-blue {
  --tone: #2565b8;
  --tint: #e6f0fc;
  --accent: var(--tone);
}
.tone-orange {
  --tone: #a84f06;
  --tint: #fff1e0;
  --accent: var(--tone);
}
.tone-pink {
  --tone: #c23553;
  --tint: #ffecef;
  --accent: var(--tone);
}
.tone-purple {
  --tone: #6b4fbf;
  --tint: #efebfc;
  --accent: var(--tone);
}
.tone-green {
  --tone: #23773a;
  --tint: #e6f6e9;
  --accent: var(--tone);
}
.tone-teal {
  --tone: #0b7480;
  --tint: #e0f4f6;
  --accent: var(--tone);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: none;
    --page: #14182a;
    --emergency-page: #14182a;
    --surface: #20263d;
    --field: #14182a;
    --text: #e9ecf5;
    --secondary-text: #aab3ca;
    --divider: #333b58;
    --link: #a9cbfa;
    --danger-text: #ffb4ad;
    --alert: #ffc9c4;
    --alert-tint: #48222a;
    --warning: #ffd9a3;
    --warning-tint: #43321c;
    --banner: #333b58;
    --shadow: none;
  }
  :root,
  :root [class*='tone-'] {
    --tint: #333b58;
  }
  :root,
  .tone-blue {
    --accent: #a9cbfa;
  }
  .tone-orange {
    --accent: #ffd9a3;
  }
  .tone-pink {
    --accent: #ffb6c1;
  }
  .tone-purple {
    --accent: #cfc2ff;
  }
  .tone-green {
    --accent: #a5e5b4;
  }
  .tone-teal {
    --accent: #94e0e8;
  }
}
