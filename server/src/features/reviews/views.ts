import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { MAX_COMMENT_LENGTH, ratings, REVIEW_DAYS, starCount } from '@aplomb/domain/reviews/review';
import { dotted } from '@aplomb/domain/text/dotted';
import { both, type Language } from '@aplomb/domain/text/localized';
import { formatsFor } from '@aplomb/domain/time/formats';
import { type Html, html, type Printable } from '../../http/html';
import { type CustomerPage, factList } from '../letterhead/customerPage';

const words = {
  ask: both('How did we do?', 'Votre avis compte'),
  job: both('Intervention', 'Intervention'),
  visit: both('Visit', 'Visite'),
  rating: both('Your rating', 'Votre note'),
  comment: both('Your comment', 'Votre commentaire'),
  optional: both('(optional)', '(facultatif)'),
  send: both('Send my review', 'Envoyer mon avis'),
  privacy: both(
    'Your review goes to our team. It is not published.',
    'Votre avis est transmis à notre équipe. Il n’est pas publié.',
  ),
  thanks: both('Thank you', 'Merci'),
  received: both(
    'Your review has reached our team. You can close this page.',
    'Votre avis a bien été transmis à notre équipe. Vous pouvez fermer cette page.',
  ),
};

const closed = {
  submitted: {
    title: both('We already have your review', 'Nous avons déjà votre avis'),
    text: both(
      'Thank you for taking the time. If there is more to say, we would be glad to hear from you.',
      'Merci d’avoir pris le temps de répondre. Pour toute précision, n’hésitez pas à nous contacter.',
    ),
  },
  expired: {
    title: both('This link has expired', 'Ce lien a expiré'),
    text: both(
      `Reviews stay open for ${REVIEW_DAYS} days after a visit. We would still be glad to hear from you directly.`,
      `Les avis restent ouverts ${REVIEW_DAYS} jours après une visite. Vous pouvez toujours nous contacter directement.`,
    ),
  },
};

/** What was typed and what is wrong with it, when the form comes back. */
export interface Attempt {
  rating?: string;
  comment?: string;
  errors?: Record<string, string>;
}

function star(lit = false): Html {
  return html`<svg viewBox="0 0 24 24" class="${lit && 'lit'}" aria-hidden="true">
    <path d="m12 2 3.1 6.3 6.9 1-5 4.9 1.2 6.8-6.2-3.2L5.8 21 7 14.2 2 9.3l6.9-1z" />
  </svg>`;
}

export function reviewForm(
  language: Language,
  zone: string,
  job: Intervention,
  { rating, comment, errors }: Attempt = {},
): CustomerPage {
  const day = job.completedAt && formatsFor(language, zone).longDate(job.completedAt);
  const error = (field: string): Printable =>
    errors?.[field] && html`<p class="error" role="alert">${errors[field]}</p>`;
  const choices = ratings.map(
    (stars) =>
      html`<label
        ><input
          type="radio"
          name="rating"
          value="${stars}"
          aria-label="${starCount(stars)[language]}"
          required
          ${String(stars) === rating && 'checked'}
        />${star()}</label
      >`,
  );
  const visit = factList(language, [
    [words.job, job.title],
    [words.visit, dotted(day, job.technicianName)],
  ]);
  const body = html`${visit}
    <form method="post">
      <fieldset>
        <legend>${words.rating[language]}</legend>
        <div class="stars">${choices}</div>
        ${error('rating')}
      </fieldset>
      <label>
        ${words.comment[language]} <small>${words.optional[language]}</small>
        <textarea name="comment" rows="4" maxlength="${MAX_COMMENT_LENGTH}">${comment}</textarea>
      </label>
      ${error('comment')}
      <button>${words.send[language]}</button>
      <small>${words.privacy[language]}</small>
    </form>`;
  return { status: errors ? 422 : 200, language, title: words.ask, body };
}

export function thanks(language: Language, rating: number): CustomerPage {
  const body = html`<div class="stars" role="img" aria-label="${starCount(rating)[language]}">
      ${ratings.map((stars) => star(stars <= rating))}
    </div>
    <p>${words.received[language]}</p>`;
  return { language, title: words.thanks, body };
}

export function closedReview(language: Language, why: keyof typeof closed): CustomerPage {
  const { title, text } = closed[why];
  return { status: 410, language, title, body: html`<p>${text[language]}</p>` };
}
