import {range} from 'es-toolkit';
import {TONES} from '../../config/theme';
import {type Letter, type Stroke, STROKE_BOX_SIZE} from '../../content/letters';
import {renderEach} from './html';

const STROKE_TONES = [TONES.pink, TONES.blue, TONES.green, TONES.purple];
const POINTS_PER_ARROW = 7;
/** Distance from a stroke's first point to its number, in stroke box units. */
const NUMBER_OFFSET = 12;
const MARGIN = 12;

function getStrokeColor(strokeIndex: number): string {
  return STROKE_TONES[strokeIndex % STROKE_TONES.length].text;
}

function getDirectionRadians(stroke: Stroke, pointIndex: number): number {
  const [from, to] = stroke.slice(pointIndex);
  return Math.atan2(to.y - from.y, to.x - from.x);
}

function renderArrow(stroke: Stroke, pointIndex: number): string {
  const {x, y} = stroke[pointIndex];
  const degrees = (getDirectionRadians(stroke, pointIndex) * 180) / Math.PI;
  return `<path class="arrow" d="M-1.5 -2.3L1.2 0L-1.5 2.3" transform="translate(${x} ${y}) rotate(${degrees})"/>`;
}

function renderStroke(stroke: Stroke, strokeIndex: number): string {
  const points = stroke.map(({x, y}) => `${x},${y}`).join(' ');
  const arrowIndexes = range(3, stroke.length - 1, POINTS_PER_ARROW);
  return `<polyline points="${points}" stroke="${getStrokeColor(strokeIndex)}"/>
    <circle class="start" cx="${stroke[0].x}" cy="${stroke[0].y}" r="2"/>
    ${renderEach(arrowIndexes, pointIndex => renderArrow(stroke, pointIndex))}`;
}

function renderStrokeNumber(stroke: Stroke, strokeIndex: number): string {
  const radians = getDirectionRadians(stroke, 0);
  const x = stroke[0].x - NUMBER_OFFSET * Math.cos(radians);
  const y = stroke[0].y - NUMBER_OFFSET * Math.sin(radians);
  return `<g class="number" color="${getStrokeColor(strokeIndex)}" transform="translate(${x} ${y})">
    <circle r="5.5"/><text y="2.7">${strokeIndex + 1}</text>
  </g>`;
}

export function renderStrokeDiagram({nameLatin, strokes}: Letter): string {
  const size = STROKE_BOX_SIZE + 2 * MARGIN;
  return `<svg class="strokes" role="img" aria-label="Stroke order of ${nameLatin}" viewBox="${-MARGIN} ${-MARGIN} ${size} ${size}">
    ${renderEach(strokes, renderStroke)}${renderEach(strokes, renderStrokeNumber)}
  </svg>`;
}
