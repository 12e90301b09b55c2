import { reportPost } from '@coached/domain/communities/post-routes';
import { expect, test } from '../../harness/browser.ts';
import { busyCommunity, publish } from '../../harness/communities.ts';
import { button, text } from '../../harness/steps.ts';

test("10. Reported post: the third member's report hides a post, until the owner restores it", async ({
  open,
  server,
}) => {
  // Start: a post has two reports.
  const {
    owner,
    author,
    readers: [third, ...others],
    communityId,
  } = await busyCommunity(server);
  const postId = await publish(author, communityId, { text: 'Buy my tea' });
  const owners = await open(owner, '/communities');
  await expect(text(owners, 'Yours')).toBeVisible();
  for (const { api } of others) await api.call(reportPost, { postId });
  const page = await open(third, `/communities/${communityId}`);

  // Action: a third member reports it.
  await button(page, 'Options for Post by Avery').click();
  await button(page, 'Report').click();
  await button(page.getByRole('dialog', { name: 'Report this?' }), 'Report').click();

  // Expected: it is hidden from the feed.
  await expect(text(page, 'No posts yet')).toBeVisible();
  await button(owners, /1 to review/).click();
  await button(owners, 'Review').click();
  await expect(text(owners, 'Hidden · 3 reports')).toBeVisible();
  await button(owners, 'Restore').click();
  await expect(text(owners, 'Nothing to review')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Buy my tea')).toBeVisible();
});
