import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { TEST_LOGINS } from '../../testLogins';
import { previewSettings } from '../settings';
import './phoneFrame.css';

/** Shows the app at phone size on a desktop window, beside the test logins and the inbox link. */
export function PhoneFrame(): ReactElement {
  useFonts({ Poppins_400Regular, Poppins_600SemiBold });

  return (
    <div className="phone-frame">
      <iframe title="Teian" src={window.location.href} allow="clipboard-write" />
      <aside>
        <h1>Teian preview</h1>
        <p>The phone app, running in your browser. Drag cards with the mouse.</p>
        {TEST_LOGINS.map(({ role, displayName, email, password }) => (
          <section key={email}>
            <strong>
              {displayName} · {role}
            </strong>
            <code>{email}</code>
            <code>{password}</code>
          </section>
        ))}
        <a href={previewSettings.standInUrl} target="_blank" rel="noreferrer">
          Open the inbox
        </a>
      </aside>
    </div>
  );
}
