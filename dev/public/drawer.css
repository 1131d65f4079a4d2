#drawer {
  font:
    13px/1.4 system-ui,
    sans-serif;
  color: #f2f2f7;
  color-scheme: dark;
}
#drawer .handle {
  position: fixed;
  z-index: 11;
  top: 0;
  left: 50%;
  width: 40px;
  height: 9px;
  margin-left: -20px;
  padding: 0;
  border: 0;
  border-radius: 0 0 6px 6px;
  background: #8e8e93;
  font-size: 0;
  cursor: pointer;
}
.framed #drawer .handle {
  top: 12px;
  right: 12px;
  left: auto;
  width: auto;
  height: auto;
  padding: 6px 12px;
  border-radius: 8px;
  background: #48484e;
  color: inherit;
  font: inherit;
}
#drawer .sheet {
  position: fixed;
  z-index: 10;
  inset: 0 0 0 auto;
  box-sizing: border-box;
  width: 300px;
  max-width: 100%;
  padding: 12px 16px;
  overflow-y: auto;
  background: #1c1c1e;
}
#drawer fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 12px 0 0;
  border: 1px solid #48484e;
  border-radius: 8px;
}
#drawer legend {
  font-weight: 700;
}
#drawer label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#drawer input[type="range"] {
  width: 130px;
}
#drawer .sheet button,
#drawer select {
  padding: 4px 8px;
  font: inherit;
}
#drawer img {
  max-width: 100%;
}
