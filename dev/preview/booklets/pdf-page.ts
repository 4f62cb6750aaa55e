/** Metro cannot bundle PDF.js, so this page loads it from where the preview serves it. */
export const PDF_PAGE = `<!doctype html>
<style>
  body { margin: 0; }
  canvas { display: block; width: 100%; margin-bottom: 10px; box-shadow: 0 1px 3px #0004; }
</style>
<script type="module">
  import * as pdfjs from '/pdfjs/legacy/build/pdf.mjs';

  pdfjs.GlobalWorkerOptions.workerSrc = new URL('/pdfjs/legacy/build/pdf.worker.mjs', origin).href;
  const tell = report => parent.postMessage(JSON.stringify(report));
  const canvases = [];

  function addPage(page) {
    const canvas = document.body.appendChild(document.createElement('canvas'));
    const { width, height } = page.getViewport({ scale: 1 });
    canvas.style.aspectRatio = width / height;
    canvases.push(canvas);

    const observer = new IntersectionObserver(entries => {
      if (!entries.some(entry => entry.isIntersecting)) return;
      observer.disconnect();
      const viewport = page.getViewport({ scale: (2 * innerWidth) / width });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      page.render({ canvas, viewport });
    });
    observer.observe(canvas);
  }

  function readOutline(pdf, items) {
    return Promise.all(items.map(async ({ title, dest, items: children }) => {
      const target = typeof dest === 'string' ? await pdf.getDestination(dest) : dest;
      const pageIdx = await pdf.getPageIndex(target?.[0]).catch(() => -1);
      return { title, pageIdx, children: await readOutline(pdf, children) };
    }));
  }

  async function open(uri) {
    const data = await (await fetch(uri)).arrayBuffer();
    const folders = {
      standardFontDataUrl: origin + '/pdfjs/standard_fonts/',
      wasmUrl: origin + '/pdfjs/wasm/',
    };
    const pdf = await pdfjs.getDocument({ data, verbosity: 0, ...folders }).promise;
    for (let page = 1; page <= pdf.numPages; page++) addPage(await pdf.getPage(page));
    const outline = await readOutline(pdf, (await pdf.getOutline()) ?? []);
    tell({ type: 'loaded', pageCount: pdf.numPages, outline });
  }

  function fail(error) {
    tell({ type: 'failed', failure: error.name === 'PasswordException' ? 'password' : 'broken' });
  }

  let jumpedTo = null;

  function showPage(page) {
    scrollTo(0, canvases[page - 1].offsetTop);
    jumpedTo = scrollY;
    tell({ type: 'turned', page });
  }

  addEventListener('scroll', () => {
    if (scrollY === jumpedTo) return;
    jumpedTo = null;
    const isAtEnd = scrollY + innerHeight >= document.body.offsetHeight;
    const passed = canvases.filter(canvas => canvas.offsetTop + canvas.offsetHeight / 2 < scrollY);
    tell({ type: 'turned', page: isAtEnd ? canvases.length : passed.length + 1 });
  });
  addEventListener('message', ({ data }) => {
    if (data.uri) open(data.uri).catch(fail);
    else showPage(data.page);
  });
  tell({ type: 'ready' });
</script>`;
