body {
  background: #e4e4e4;
  color: #111111;
  font: 13px/18px Roboto-Regular;
}

main {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 32px;
}

iframe,
aside {
  height: min(844px, 100% - 40px);
}

iframe {
  width: 390px;
  flex: none;
  border: 0;
  border-radius: 32px;
  background: #111111;
  box-shadow: 0 0 0 6px #333333;
}

aside {
  width: 300px;
  overflow-y: auto;
  border-radius: 8px;
  background: #ffffff;
}

header,
label,
.buttons {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

header,
section {
  padding: 12px 16px;
}

section {
  display: grid;
  gap: 6px;
  border-top: 1px solid #e4e4e4;
}

h1,
h2,
p,
ol {
  margin: 0;
  padding: 0;
}

h1 {
  font: 14px/20px Montserrat-Bold;
}

h2 {
  font: 11px/16px Montserrat-Bold;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

h2,
p {
  color: #666666;
}

li {
  padding: 2px 0;
  list-style: none;
  overflow-wrap: anywhere;
}

button,
input,
select {
  box-sizing: border-box;
  min-height: 28px;
  padding: 4px 8px;
  border: 1px solid #bbbbbb;
  border-radius: 3px;
  background: #ffffff;
  color: inherit;
  font: inherit;
}

select {
  width: 144px;
  padding-left: 4px;
}

button {
  cursor: pointer;

  &:hover {
    background: #f0f0f0;
  }

  &:disabled {
    cursor: default;
    opacity: 0.4;
  }

  &[aria-pressed='true'] {
    background: #111111;
    color: #ffffff;
  }
}

.buttons button {
  flex: auto;
}

.notification {
  display: grid;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #f0f0f0;
  text-align: left;

  strong {
    font: 13px/18px Roboto-Bold;
  }
}
