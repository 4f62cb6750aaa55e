import { READING_SPOT } from './reading-spot';
import { TYPESETTING } from './typesetting';

const CONVERSATION = String.raw`
const tell = report => window.ReactNativeWebView.postMessage(JSON.stringify(report));

// iOS sends messages to the window and Android to the document; capturing hears both.
const commands = {};
addEventListener('message', ({ data }) => {
  const command = JSON.parse(data);
  commands[command.type](command);
}, true);

let lastStep = Promise.resolve();
function inTurn(step) {
  lastStep = lastStep.then(step).catch(() => tell({ type: 'failed' }));
}

let booklet = null;
let isOpen = false;
let lastTold = '';

const spot = createReadingSpot(position => {
  if (!isOpen) return;
  const whereabouts = booklet.whereaboutsOf(position);
  if (JSON.stringify(whereabouts) === lastTold) return;
  lastTold = JSON.stringify(whereabouts);
  tell({ type: 'moved', whereabouts });
});

commands.open = ({ place, style }) => inTurn(async () => {
  applyStyle(style);
  booklet = await openBooklet();
  await booklet.show(place);
  tell({ type: 'opened', contents: booklet.contents });
  isOpen = true;
  spot.announce();
});
commands.goTo = ({ place }) => inTurn(() => booklet.show(place));
commands.restyle = ({ style }) => inTurn(() => spot.keepThrough(() => applyStyle(style)));

const hasScheme = address => /^[a-z][a-z\d+.-]*:/i.test(address);

function unescapeUrl(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

addEventListener('click', event => {
  const link = event.target.closest(':any-link');
  if (!link) return;
  event.preventDefault();
  const written = (link.getAttribute('href') ?? link.href.baseVal).trim();
  const address = written.startsWith('//') ? 'https:' + written : written;
  if (hasScheme(address)) return tell({ type: 'link', url: address });
  const place = booklet.placeOfLink(address);
  if (place) commands.goTo({ place });
}, true);

tell({ type: 'ready' });
`;

/**
 * The script for a booklet's page. It is text because Hermes keeps no source of a function.
 * `formatScript` defines `openBooklet()`, which gives `contents`, `show(place)`,
 * `placeOfLink(address)` and `whereaboutsOf(position)`. Android may inject a script twice.
 */
export function readerScript(formatScript: string): string {
  return `(() => {
    if (window.hasReader === true) return;
    window.hasReader = true;
    ${[TYPESETTING, READING_SPOT, formatScript, CONVERSATION].join('\n')}
  })();`;
}
