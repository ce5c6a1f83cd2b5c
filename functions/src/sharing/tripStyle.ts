export const TRIP_STYLE = `
.map {
  position: relative; flex: 1; min-height: 290px; margin-bottom: -20px;
  background: radial-gradient(var(--line) 1.5px, transparent 2px) center / 18px 18px var(--raised);
}
.map svg { position: absolute; top: 40px; width: 100%; height: calc(100% - 64px); }
.map text {
  fill: var(--text); stroke: var(--raised); stroke-width: 6; stroke-linejoin: round;
  paint-order: stroke; font-size: 14px;
}
.map tspan { font-weight: 700; }
.route {
  fill: none; stroke: var(--primary); stroke-width: 5;
  stroke-linecap: round; stroke-linejoin: round;
}
.dashed { stroke-width: 4; stroke-dasharray: 6 10; }
.glow { fill: var(--primary); opacity: 0.18; }
.pickup { --mark: var(--primary); }
.drop { --mark: var(--text); }
svg .pickup, svg .drop { fill: var(--mark); stroke: var(--background); stroke-width: 3; }
@media (prefers-reduced-motion: no-preference) {
  .live .pulse { animation: pulse 2s ease-out infinite; }
}
@keyframes pulse { from { transform: scale(0.5); opacity: 0.4; } to { transform: scale(1.4); opacity: 0; } }
.seen {
  position: absolute; margin: 12px 20px; padding: 6px 10px; border-radius: 8px;
  background: var(--background); box-shadow: 0 1px 4px #0002; font-size: 0.75rem; font-weight: 600;
}
.sheet {
  position: relative; display: grid; gap: 12px; padding: 20px; border-radius: 20px 20px 0 0;
  background: var(--background); box-shadow: 0 -8px 12px -6px #0002;
}
.rider { color: var(--primary); font-weight: 600; }
.stages {
  display: flex; flex-wrap: wrap; gap: 4px; margin: 4px 0; color: var(--secondary); font-size: 0.75rem;
}
.stages li { flex: 1 0 4rem; padding-top: 6px; border-top: 4px solid var(--line); }
.stages .reached { border-color: var(--primary); }
.stages [aria-current=true] { color: var(--primary); font-weight: 700; }
li { list-style: none; }
.card { padding: 12px 16px; border-radius: 12px; background: var(--raised); }
.warning { background: var(--warning-tint); color: var(--warning); font-weight: 600; }
.driver { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px; }
.plate {
  padding: 4px 8px; border-radius: 6px; background: var(--yellow); color: var(--on-yellow);
  font-size: 1.0625rem; letter-spacing: 0.02em;
}
.stops li { position: relative; margin-left: 24px; }
.stops li + li { margin-top: 10px; padding-top: 10px; border-top: 1px solid var(--line); }
.stops li::before {
  content: ''; position: absolute; left: -24px; width: 10px; height: 10px; margin-top: 0.9rem;
  border-radius: 50%; background: var(--mark);
}
.stops .drop::before { border-radius: 2px; }
.button {
  display: grid; place-items: center; min-height: 52px; padding: 8px 16px; border-radius: 12px;
  background: var(--primary); color: var(--on-primary);
  font-size: 1rem; font-weight: 600; text-align: center; text-decoration: none;
}
.button:active { opacity: 0.8; }
.footnote { font-size: 0.75rem; text-align: center; }
.footnote a { color: var(--danger); font-weight: 600; white-space: nowrap; }
`;
