import { useState, type CSSProperties, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { controls, type PreviewControls } from './controls';
import { simulateFileShare, simulateTextShare } from './standIns/incomingShares';

type Choices = { [Name in keyof PreviewControls]: { label: string; values: PreviewControls[Name][] } };

const CHOICES: Choices = {
  ownedPeriod: { label: 'Subscription', values: [null, 'month', 'year'] },
  purchaseOutcome: { label: 'Purchase outcome', values: ['succeed', 'cancel', 'fail', 'pending'] },
  isStoreReachable: { label: 'Store reachable', values: [true, false] },
  network: { label: 'Network', values: ['online', 'offline', 'slow'] },
  arePermissionsGranted: { label: 'Permissions granted', values: [true, false] },
  areWritesFailing: { label: 'Writes fail', values: [false, true] },
  isSaveCancelled: { label: 'Cancel share and save', values: [false, true] },
  dayOffset: { label: 'Days ahead', values: [0, 1, 2, 31, 366] },
  fontScale: { label: 'Text size (in device mode)', values: [1, 1.3, 1.5, 2, 3] },
};

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: 0,
  right: 0,
  zIndex: 10_000,
  padding: '2px 8px',
  borderBottomLeftRadius: 8,
  background: '#111827',
  color: '#FFFFFF',
  font: '12px system-ui, sans-serif',
};

const ROW_STYLE: CSSProperties = {
  display: 'flex',
  justifyContent: 'space-between',
  gap: 12,
  margin: '8px 0',
};

function ControlRow({ name }: { name: keyof PreviewControls }): ReactElement {
  const { label, values } = CHOICES[name];
  const currentValue = useStore(controls, (state) => state[name]);
  return (
    <label style={ROW_STYLE}>
      {label}
      <select
        value={JSON.stringify(currentValue)}
        onChange={(event) => controls.setState({ [name]: JSON.parse(event.target.value) })}
      >
        {values.map((value) => (
          <option key={String(value)} value={JSON.stringify(value)}>
            {String(value ?? 'none')}
          </option>
        ))}
      </select>
    </label>
  );
}

function ControlPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details style={PANEL_STYLE} onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary>Preview controls</summary>
      {isOpen && (
        <>
          {Object.keys(CHOICES).map((name) => (
            <ControlRow key={name} name={name as keyof PreviewControls} />
          ))}
          <div style={ROW_STYLE}>
            <button onClick={simulateFileShare}>Share files</button>
            <button onClick={() => simulateTextShare('https://example.com/bridges')}>Share a link</button>
          </div>
        </>
      )}
    </details>
  );
}

export function mountControlPanel(): void {
  // Browser tests and screenshots set the controls directly.
  if (navigator.webdriver) return;
  const container = document.createElement('div');
  createRoot(document.body.appendChild(container)).render(<ControlPanel />);
}
