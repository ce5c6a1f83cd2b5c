.panel {
  box-sizing: border-box;
  display: grid;
  gap: 20px;
  width: 340px;
  max-height: min(100%, 844px);
  padding: 24px;
  overflow-y: auto;
  border-radius: 20px;
  background: #fff;
  color: #14202b;
  font-size: 13px;
}

.panel :is(h2, h3, p, ul) {
  margin: 0;
  padding: 0;
}

.panel :is(header, section, ul, li) {
  display: grid;
  gap: 8px;
  min-width: 0;
}

.panel h2 {
  font-size: 17px;
}

.panel h3 {
  font-size: 13px;
  font-weight: 600;
}

.panel p {
  color: #5b6875;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.panel [role='alert'] {
  color: #c62839;
}

.panel a {
  color: #0b7a4b;
}

.panel li {
  padding: 12px;
  border-radius: 12px;
  background: #f3f5f7;
}

.panel :is(select, button) {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel button:active {
  opacity: 0.7;
}

.panel select {
  width: 100%;
  height: 40px;
  padding: 0 8px;
  border: 1px solid #e2e7ec;
  border-radius: 12px;
  background: #fff;
}

.panel .action {
  height: 40px;
  border-radius: 12px;
  background: #e7f5ee;
  color: #0b7a4b;
  font-weight: 600;
}

.panel .actions {
  display: grid;
  grid-auto-flow: column;
  gap: 8px;
}

.segments {
  display: flex;
  padding: 4px;
  border-radius: 12px;
  background: #f3f5f7;
}

.segments button {
  flex: auto;
  min-height: 32px;
  padding: 0 4px;
  border-radius: 8px;
  background: none;
}

.segments [aria-pressed='true'] {
  background: #0b7a4b;
  color: #fff;
}
