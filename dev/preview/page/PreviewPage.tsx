import './preview.css';

import { useEffect, useReducer, useRef, useState } from 'react';

import { PHONE_PATH } from '../phoneWindow';
import { DeviceControls } from './DeviceControls';
import { OutputLog } from './OutputLog';
import { SelectRow } from './SelectRow';
import { SignInButtons } from './SignInButtons';

const REFRESH_INTERVAL_MS = 500;

const SCREEN_SIZES = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 568 },
  'Large phone': { width: 430, height: 932 },
  Tablet: { width: 1024, height: 768 },
};

/** The app runs in a frame, so that its window has a phone's size and the panel covers nothing. */
export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES.Phone);
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);
  const phone = frameRef.current?.contentWindow?.phone;

  // The fakes emit no change events, and the frame replaces them when it reloads.
  useEffect(() => {
    const timer = setInterval(refreshPanel, REFRESH_INTERVAL_MS);

    return () => clearInterval(timer);
  }, []);

  return (
    <main className="preview">
      <iframe ref={frameRef} title="Tiedown" src={PHONE_PATH} style={screenSize} />
      <aside className="controls">
        <h1>Tiedown preview</h1>
        <p>The phone’s hardware is simulated.</p>
        <SelectRow label="Screen" valuesByLabel={SCREEN_SIZES} onChange={setScreenSize} />
        {phone ? (
          <>
            <SignInButtons phone={phone} />
            <DeviceControls phone={phone} onChange={refreshPanel} />
            <OutputLog phone={phone} />
          </>
        ) : null}
      </aside>
    </main>
  );
}
