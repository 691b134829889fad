import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { playerCountText, spacedCode } from '@doubles/rules';
import escapeHtml from 'escape-html';
import { networkOf } from '../middleware/rateLimit.js';
import { findInvitedGroup, invitationView } from '../services/group/invites.service.js';

/** Where the web build puts the picture that a chat shows beside an invitation's link. */
export const PREVIEW_IMAGE = { path: '/invitation.png', width: 1200, height: 630 };

const SITE_TITLE = 'Doubles Tennis Tracker';

/** A template whose every value is text, whatever it contains. */
const html = (parts, ...values) => String.raw({ raw: parts }, ...values.map(escapeHtml));

const previewTags = ({ code, name, playerCount }, publicUrl) => html`
  <title>${name} · ${SITE_TITLE}</title>
  <meta name="robots" content="noindex" />
  <meta property="og:type" content="website" />
  <meta property="og:site_name" content="${SITE_TITLE}" />
  <meta property="og:title" content="Join ${name}" />
  <meta
    property="og:description"
    content="${playerCountText(playerCount)}. Record your doubles scores and follow your rating."
  />
  <meta property="og:url" content="${publicUrl}/join/${code}" />
  <meta property="og:image" content="${publicUrl}${PREVIEW_IMAGE.path}" />
  <meta property="og:image:width" content="${PREVIEW_IMAGE.width}" />
  <meta property="og:image:height" content="${PREVIEW_IMAGE.height}" />
  <meta property="og:image:alt" content="A clubhouse behind a tennis court" />
  <meta name="twitter:card" content="summary_large_image" />
`;

// What Welcome will show, for the seconds that its code takes to arrive. The page has the styles.
const firstPaint = (invitation) => html`
  <div id="invitation" data-invitation="${JSON.stringify(invitation)}">
    <div class="artwork"></div>
    <div class="card">
      <p class="eyebrow">You’re invited to</p>
      <h1>${invitation.name}</h1>
      <p class="facts">
        ${playerCountText(invitation.playerCount)} <b>${spacedCode(invitation.code)}</b>
      </p>
    </div>
    <p class="status" role="status">Opening your invitation…</p>
  </div>
`;

async function pageFor(req, { webDir, publicUrl }) {
  // Read here, because Express would refuse a link whose end a chat app has mangled.
  const text = req.path.slice('/join/'.length);
  const group = await findInvitedGroup(text, { network: networkOf(req) }, req.app.locals);
  const invitation = { code: group.inviteCode, ...(await invitationView(group)) };
  const page = await readFile(path.join(webDir, 'index.html'), 'utf8');
  // Functions, so that a "$&" in a name is not read as a replacement pattern.
  return page
    .replace(/<title>.*?<\/title>/, () => previewTags(invitation, publicUrl))
    .replace('<div id="root">', (root) => root + firstPaint(invitation));
}

/**
 * Answers a live invitation's link with the app and the group's name. Any other outcome passes on
 * to the plain app, which asks again and explains the answer.
 */
export const invitationPage = (settings) => async (req, res, next) => {
  const page = await pageFor(req, settings).catch(() => null);
  if (!page) return next();
  return res.set('Cache-Control', 'no-store').type('html').send(page);
};
