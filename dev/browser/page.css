@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}
#root {
  display: flex;
}

/* The stand-ins for the system's own dialogs. */
dialog {
  max-width: min(640px, 100vw - 72px);
  padding: 20px;
  border: 0;
  border-radius: 14px;
  font: 15px Inter-Regular;
}
dialog::backdrop {
  background: #0008;
}
dialog h2 {
  margin: 0 0 16px;
  font: 17px Inter-SemiBold;
  text-align: center;
}
dialog form {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
dialog button {
  flex: 1 1 140px;
  min-height: 44px;
  padding: 8px;
  border: 0;
  border-radius: 10px;
  background: #8883;
  font: inherit;
}
dialog img {
  display: block;
  width: 100%;
  height: 140px;
  margin-bottom: 8px;
  object-fit: contain;
  background: #fff;
  border-radius: 6px;
}
