import { expect, makeFriends } from './support';
import { expectAudio, expectVideo, getMediaStats, observeConnections } from './support/call-media';
import { answerCall, startCall } from './support/calls';
import { test } from './support/coturn';
import { createUsers } from './support/people';

test('a video call flows through coturn with relay candidates only', async ({ openApp }) => {
  test.slow();
  const [mira, lucia] = await createUsers('Mira Kova', 'Lucía Ortega');
  await makeFriends(mira, lucia);
  const options = { beforeLoad: (page) => observeConnections(page, 'relay') };
  const pages = [await openApp(mira, options), await openApp(lucia, options)];

  await startCall(pages[0], 'Lucía Ortega', 'Video');
  await answerCall(pages[1]);

  for (const page of pages) {
    await expectAudio(page);
    await expectVideo(page);
    expect(await getMediaStats(page)).toMatchObject([{ candidateTypes: ['relay', 'relay'] }]);
  }
});
