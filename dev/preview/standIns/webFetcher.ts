import { AxiosError, CanceledError, create as createAxiosClient, type AxiosAdapter } from 'axios';
import { createWebFetcher } from '@/services/createWebFetcher';
import { controls } from '../controls';

const ARTICLE_HTML = `<!doctype html>
<meta charset="utf-8">
<title>How bridges are inspected</title>
<nav><a href="/">Home</a> <a href="/subscribe">Subscribe today</a></nav>
<article>
  <h1>How bridges are inspected</h1>
  <p>Most road bridges get a general inspection every two years. An engineer walks the deck, looks at the
  piers from the ground, and records every crack, stain and loose joint with a photograph.</p>
  <h2>What the inspector looks for</h2>
  <p>Water causes most of the damage, so the visit starts at the drains and follows the water down to the
  <a href="/glossary/bearings">bearings</a>, where salt and grit collect through the winter.</p>
  <ul><li>Blocked drains and leaking joints</li><li>Rust on steel beams</li><li>Scour around the piers</li></ul>
  <h2>What happens next</h2>
  <p>Each part gets a score, and the lowest scores decide which repairs are paid for in the coming year.
  Every six years a closer inspection brings the engineer within reach of every surface.</p>
</article>
<footer>All rights reserved</footer>`;

/** Answers every request without using the network. */
const answerLocally: AxiosAdapter = async (config) => {
  const { network } = controls.getState();
  if (network === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (network === 'slow') {
    await new Promise((_, reject) =>
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError())),
    );
  }
  const data = new TextEncoder().encode(ARTICLE_HTML).buffer;
  return { data, status: 200, statusText: 'OK', headers: { 'content-type': 'text/html' }, config };
};

export const webFetcher = createWebFetcher(
  async () => controls.getState().network !== 'offline',
  createAxiosClient({ adapter: answerLocally }),
);
