/* eslint-env browser */

const clipSources = JSON.parse(
  document.getElementById('clip-sources').textContent,
);
const audio = document.querySelector('audio');
let queuedButtons = [];

function playButtons([button, ...remainingButtons]) {
  document.querySelector('.playing')?.classList.remove('playing');
  queuedButtons = remainingButtons;
  if (button) {
    button.classList.add('playing');
    audio.src = clipSources[button.dataset.clipId];
    audio.play();
  }
}

audio.addEventListener('ended', () => playButtons(queuedButtons));

for (const button of document.querySelectorAll('.clip')) {
  button.addEventListener('click', () => playButtons([button]));
}

for (const button of document.querySelectorAll('.play-all')) {
  const clipButtons = button.closest('.card').querySelectorAll('.clip');
  button.addEventListener('click', () => playButtons(clipButtons));
}
