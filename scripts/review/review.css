* {
  box-sizing: border-box;
  margin: 0;
  font-weight: normal;
}

body {
  background: var(--page);
  color: var(--text);
  font: 17px/1.5 body;
}

h1,
h2,
h3,
h4,
nav,
.play-all {
  font-family: heading;
}

h1 {
  font-size: clamp(28px, 5vw, 44px);
}

h2 {
  font-size: 34px;
}

h3 {
  margin-top: 32px;
  color: var(--pink-text);
  font-size: 24px;
}

h4 {
  font-size: 20px;
  line-height: 1.25;
}

h4 small,
.note {
  display: block;
  color: var(--text-secondary);
  font: 15px/1.4 body;
}

strong {
  font-family: body-bold;
}

[lang='dv'] {
  font-family: thaana;
  line-height: 1.7;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 12px 36px;
  padding: 32px 20px;
  border-radius: 0 0 30px 30px;
  background: var(--pink-base);
  color: var(--text-on-tone);
}

header img {
  width: clamp(110px, 16vw, 170px);
  padding: 18px;
  border-radius: 30px;
  background: var(--blue-tint);
  box-shadow: 0 6px var(--pink-edge);
}

header div {
  display: grid;
  flex: 0 1 680px;
  gap: 8px;
}

h1 span {
  margin-left: 12px;
  white-space: nowrap;
}

nav {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 10px;
  padding: 12px 16px;
  background: var(--page);
}

nav a,
.play-all {
  padding: 9px 20px;
  border: 0;
  border-radius: 999px;
  background: var(--pink-tint);
  color: var(--pink-text);
  font-size: 18px;
  line-height: 1.5;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

nav small {
  color: var(--text-secondary);
}

main {
  max-width: 1200px;
  margin: auto;
  padding: 0 16px 64px;
}

section {
  padding-top: 32px;
  scroll-margin-top: 52px;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(270px, 1fr));
  gap: 30px 16px;
  margin-top: 24px;
}

#fili .grid {
  grid-template-columns: 1fr;
}

.card {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 24px 14px 20px;
  border-radius: 26px;
  background: var(--card);
  box-shadow: var(--shadow);
  text-align: center;
}

.card > img {
  align-self: center;
  width: 120px;
  height: 120px;
}

.card-heading,
.picture-word {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.picture-word img {
  width: 40px;
}

.question {
  position: absolute;
  top: -13px;
  align-self: center;
  padding: 3px 14px;
  border-radius: 999px;
  background: var(--orange-base);
  color: var(--text-on-tone);
  font: 14px/1.5 body-bold;
}

.tiles,
.fili-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(104px, 1fr));
  gap: 10px 6px;
}

.clip {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 4px 4px 8px;
  border: 0;
  border-radius: 16px;
  background: var(--face);
  box-shadow: 0 4px var(--edge);
  color: var(--text-on-tone);
  cursor: pointer;
}

.clip.large {
  --face: var(--teal-tint);
  --edge: var(--teal-base);
  font-size: 38px;
}

.clip.small {
  --face: var(--yellow-tint);
  --edge: var(--yellow-base);
  font-size: 36px;
}

.clip:active,
.clip.playing {
  background: var(--edge);
  box-shadow: none;
  transform: translateY(4px);
}

.clip code {
  font: 12px/1.3 body;
}

.strokes {
  align-self: center;
  width: 240px;
  overflow: visible;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.strokes polyline {
  stroke-width: 9;
}

.strokes .start {
  fill: var(--card);
}

.strokes .arrow {
  stroke: var(--card);
  stroke-width: 1.3;
}

.strokes .number circle {
  fill: var(--card);
  stroke: currentColor;
}

.strokes .number text {
  fill: currentColor;
  font: 9px heading;
  text-anchor: middle;
}

@media (max-width: 720px) {
  nav {
    gap: 4px;
    padding-inline: 4px;
  }

  nav a {
    padding: 11px;
    font-size: 15px;
  }

  nav small {
    display: none;
  }
}
