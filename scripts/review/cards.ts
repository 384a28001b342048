import {escape, keyBy} from 'es-toolkit';
import {getPhraseClipId, getSyllableClipId} from '../../content/clips';
import type {Letter} from '../../content/letters';
import {FILI} from '../../content/orthography';
import type {PhraseId} from '../../content/phrases';
import type {Word} from '../../content/words';
import {readTable} from '../content/readTable';
import {isDoubtful} from './confidence';
import {renderClipButton, renderEach, renderImage, renderThaana} from './html';
import {renderStrokeDiagram} from './strokeDiagram';

const PHRASE_ROWS = keyBy(readTable('phrases'), row => row.id);

/** `question` is shown only when the content of `clipId` is doubtful. */
function renderCard(
  clipId: string,
  question: string,
  contentHtml: string,
): string {
  const questionHtml = isDoubtful(clipId)
    ? `<p class="question">${question}</p>`
    : '';
  return `<article class="card">${questionHtml}${contentHtml}</article>`;
}

function renderSyllableButton(syllable: string): string {
  return renderClipButton(
    getSyllableClipId(syllable),
    'small',
    renderThaana(syllable),
  );
}

export function renderLetterCard(letter: Letter): string {
  const {contentId, english, thaana} = letter.pictureWord;
  const pictureWordHtml = `<span class="picture-word">${renderImage(contentId, english)}${renderThaana(thaana)}</span>`;
  return renderCard(
    letter.contentId,
    'Is the stroke order right?',
    `${renderStrokeDiagram(letter)}
    <h4>${letter.index + 1}. ${letter.nameLatin}</h4>
    ${renderClipButton(letter.contentId, 'large', renderThaana(letter.nameThaana))}
    ${renderClipButton(contentId, 'small', pictureWordHtml)}`,
  );
}

export function renderFiliCard(letter: Letter): string {
  const buttons = renderEach(FILI, fili =>
    renderSyllableButton(letter.glyph + fili.mark),
  );
  return `<article class="card">
    <div class="card-heading">
      <button class="play-all">Hear all ten</button>
      <h4>${letter.nameLatin} ${renderThaana(letter.nameThaana)}</h4>
    </div>
    <div class="fili-row" dir="rtl">${buttons}</div>
  </article>`;
}

export function renderWordCard(word: Word): string {
  return renderCard(
    word.contentId,
    'Is this the usual word?',
    `${renderImage(word.contentId, word.english)}
    <h4>${escape(word.english)} <small>${escape(word.latin)}</small></h4>
    ${renderClipButton(word.contentId, 'large', renderThaana(word.thaana))}
    <div class="tiles" dir="rtl">${renderEach(word.syllables, renderSyllableButton)}</div>`,
  );
}

export function renderPhraseCard(phraseId: PhraseId): string {
  const row = PHRASE_ROWS[phraseId];
  const clipId = getPhraseClipId(phraseId);
  return renderCard(
    clipId,
    'Would you say it this way?',
    `<h4>${escape(row.english)} <small>${escape(row.latin)}</small></h4>
    ${renderClipButton(clipId, 'large', renderThaana(row.thaana))}
    <p class="note">Literally: ${escape(row.literal_meaning)}</p>`,
  );
}
