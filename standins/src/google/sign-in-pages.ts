import { html } from 'hono/html';
import { page } from '../http';
import type { User } from './directory';
import { locationIdsOf } from './directory';

function profilesOf(user: User) {
  const count = locationIdsOf(user).length;
  return count === 1 ? '1 profile' : `${count || 'no'} profiles`;
}

export const accountListPage = (users: User[], consentUrl: (user: User) => string) =>
  page(
    'Google',
    'Choose an account',
    html`<ul class="choices">
      ${users.map(
        (user) =>
          html`<li>
            <a href="${consentUrl(user)}">
              <strong>${user.email}</strong>
              <small>${user.name === user.email ? '' : `${user.name}, `}${profilesOf(user)}</small>
            </a>
          </li>`,
      )}
    </ul>`,
  );

export const consentPage = (user: User, asksForBusiness: boolean) =>
  page(
    'Google',
    'Allow access to this account?',
    html`<p class="muted">Signed in as ${user.email}</p>
      <form method="post">
        <p>The app will see your name and email address.</p>
        ${
          asksForBusiness
            ? html`<label>
                <input type="checkbox" name="business" checked />
                See, edit, create and delete your Google business listings
              </label>`
            : ''
        }
        <div class="actions">
          <button class="primary" name="decision" value="allow">Allow</button>
          <button name="decision" value="cancel">Cancel</button>
        </div>
      </form>`,
  );

export const refusalPage = (reason: string) =>
  page('Google', 'This sign-in request is invalid', html`<p>${reason}</p>`);
