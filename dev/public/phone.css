/* What a phone puts over an app. dev/phoneEdges.js switches these on. */
.notch {
  --status-bar: 59px;
  --home-bar: 34px;
}
/* A browser's safe-area insets are zero, so whatever is padded by them is given the phone's. */
.notch [style*="safe-area-inset"] {
  padding: var(--status-bar) 0 var(--home-bar) !important;
}
.notch body::before,
.notch body::after {
  content: "";
  position: absolute;
  left: calc(50% - 63px);
  width: 126px;
  border-radius: 20px;
  pointer-events: none;
}
.notch body::before {
  z-index: 1;
  top: 11px;
  height: 37px;
  background: #000;
  box-shadow: 0 0 0 1px #333;
}
.notch body::after {
  bottom: 8px;
  height: 5px;
  background: #8e8e93;
}
.keyboard #root:has(input:focus, textarea:focus) {
  box-sizing: border-box;
  border-bottom: 290px solid #d1d4db;
}
