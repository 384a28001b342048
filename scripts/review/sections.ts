import {getPhraseClipId} from '../../content/clips';
import {LETTERS} from '../../content/letters';
import {type PhraseId, PHRASES} from '../../content/phrases';
import {type Topic, TOPICS} from '../../content/topics';
import {WORDS} from '../../content/words';
import {
  renderFiliCard,
  renderLetterCard,
  renderPhraseCard,
  renderWordCard,
} from './cards';
import {isDoubtful} from './confidence';
import {renderEach} from './html';

export interface Section {
  id: string;
  title: string;
  itemCount: number;
  instructions: string;
  contentHtml: string;
}

const PHRASE_IDS = Object.keys(PHRASES) as PhraseId[];

function renderGrid(cards: string[]): string {
  return `<div class="grid">${cards.join('')}</div>`;
}

function renderGroup(title: string, cards: string[]): string {
  return cards.length > 0 ? `<h3>${title}</h3>${renderGrid(cards)}` : '';
}

function renderTopic(topic: Topic): string {
  const words = WORDS.filter(word => word.topic === topic.id);
  return renderGroup(topic.title, words.map(renderWordCard));
}

function createDoubtfulSection(): Section {
  const letters = LETTERS.filter(letter => isDoubtful(letter.contentId));
  const words = WORDS.filter(word => isDoubtful(word.contentId));
  const phraseIds = PHRASE_IDS.filter(id => isDoubtful(getPhraseClipId(id)));
  return {
    id: 'doubtful',
    title: 'Check first',
    itemCount: letters.length + words.length + phraseIds.length,
    instructions:
      'We are least sure of these. If your time is short, start here.',
    contentHtml:
      renderGroup('Stroke order', letters.map(renderLetterCard)) +
      renderGroup('Words', words.map(renderWordCard)) +
      renderGroup('Phrases', phraseIds.map(renderPhraseCard)),
  };
}

export function createSections(): Section[] {
  return [
    createDoubtfulSection(),
    {
      id: 'letters',
      title: 'Letters',
      itemCount: LETTERS.length,
      instructions:
        'Each stroke starts at its number and follows the arrows. Is that how children learn to write it?',
      contentHtml: renderGrid(LETTERS.map(renderLetterCard)),
    },
    {
      id: 'fili',
      title: 'Fili',
      itemCount: LETTERS.length,
      instructions:
        'Can you tell each letter from the others, and short sounds from long ones?',
      contentHtml: renderGrid(LETTERS.map(renderFiliCard)),
    },
    {
      id: 'words',
      title: 'Words',
      itemCount: WORDS.length,
      instructions:
        'Check the picture, the spelling, the sound, and the tiles from which a child builds the word.',
      contentHtml: renderEach(TOPICS, renderTopic),
    },
    {
      id: 'phrases',
      title: 'Phrases',
      itemCount: PHRASE_IDS.length,
      instructions:
        'These name the games and buttons. Would a child of 3 to 7 understand them?',
      contentHtml: renderGrid(PHRASE_IDS.map(renderPhraseCard)),
    },
  ];
}
