import { reportPost } from '@coached/domain/communities/post-routes';
import { expect, test } from '../../harness/browser.ts';
import { busyCommunity, publish } from '../../harness/communities.ts';
import { button, text } from '../../harness/steps.ts';

test("the third member's report hides a post, until the owner restores it", async ({
  open,
  server,
}) => {
  const {
    owner,
    author,
    readers: [third, ...others],
    communityId,
  } = await busyCommunity(server);
  const postId = await publish(author, communityId, { text: 'Buy my tea' });
  for (const { api } of others) await api.call(reportPost, { postId });
  const page = await open(third, `/communities/${communityId}`);

  await button(page, 'Options for Post by Avery').click();
  await button(page, 'Report').click();
  await button(page.getByRole('dialog', { name: 'Report this?' }), 'Report').click();

  await expect(text(page, 'No posts yet')).toBeVisible();
  const owners = await open(owner, `/communities/${communityId}`);
  await button(owners, 'Review').click();
  await expect(text(owners, 'Hidden · 3 reports')).toBeVisible();
  await button(owners, 'Restore').click();
  await expect(text(owners, 'Nothing to review')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Buy my tea')).toBeVisible();
});
