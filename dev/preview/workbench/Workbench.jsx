import { useRef } from 'react';
import BackOfficePanel from './BackOfficePanel';
import DevicePanel from './DevicePanel';
import InboxPanel from './InboxPanel';
import LoginsPanel from './LoginsPanel';
import PaymentsPanel from './PaymentsPanel';
import PolicyPanel from './PolicyPanel';
import OperatorsPanel from './OperatorsPanel';
import useSignedInUserId from './useSignedInUserId';
import './workbench.css';

function buildPhoneUrl() {
  const query = new URLSearchParams(location.search);
  query.set('systemBars', '');
  return `/?${query}`;
}

/** The app in a phone frame, with controls for everything that happens outside it. */
export default function Workbench() {
  const frameRef = useRef(null);
  const userId = useSignedInUserId();

  const restartApp = () => frameRef.current.contentWindow.location.reload();
  const openLink = url =>
    frameRef.current.contentWindow.device.deliverLink(url);

  return (
    <main className="workbench">
      <iframe ref={frameRef} title="Ritpas" src={buildPhoneUrl()} />
      <aside aria-label="Development controls">
        <div>
          <LoginsPanel onSignIn={restartApp} />
          <InboxPanel onOpenSignInLink={openLink} />
          <DevicePanel />
        </div>
        <div>
          {userId && (
            <>
              <PolicyPanel key={userId} userId={userId} />
              <PaymentsPanel userId={userId} />
              <BackOfficePanel userId={userId} />
            </>
          )}
          <OperatorsPanel />
        </div>
      </aside>
    </main>
  );
}
