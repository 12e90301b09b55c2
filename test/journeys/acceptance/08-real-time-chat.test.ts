import { expect, test } from '../../harness/browser.ts';
import { chatting } from '../../harness/chat.ts';
import { DESKTOP } from '../../harness/chromium.ts';
import { spawnServer } from '../../harness/process.ts';
import { button, field, text } from '../../harness/steps.ts';
import { bubble, expectState, setHidden } from '../chat/steps.ts';

for (const processes of [1, 2]) {
  test(`8. Real-time chat: a coach's message comes by the socket, and reading it sets the read state, on ${processes} server(s)`, async ({
    open,
    server,
  }) => {
    // Start: coach and client are both online.
    const { coach, client, threadId } = await chatting(server);
    await using second = processes === 2 ? await spawnServer(server) : undefined;
    const phone = await open(client, 'about:blank');
    const frames: string[] = [];
    phone.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => frames.push(JSON.parse(String(payload)).type)),
    );
    await phone.goto(`${(second ?? server).url}/chat`);
    const desk = await open(coach, `/messages/${threadId}`, { viewport: DESKTOP });
    await expect(text(phone, 'No messages yet')).toBeVisible();
    await expect.poll(() => frames).toContain('connected');

    // Action: the coach sends a message.
    await setHidden(phone, true);

    await Promise.all([
      text(phone, 'Casey Coach is typing…').waitFor(),
      field(desk, 'Message').fill('How was the squat?'),
    ]);
    await desk.keyboard.press('Enter');

    // Expected: it is pushed at once, and reading it sets the read state.
    await expect(bubble(phone, 'How was the squat?')).toBeVisible();
    expect(frames).toContain('message.new');
    await expect(button(phone, 'Chat 1 unread')).toBeVisible();
    await expectState(desk, 'How was the squat?', 'Sent');
    await setHidden(phone, false);
    await expectState(desk, 'How was the squat?', 'Read');
    await expect(button(phone, 'Chat')).toBeVisible();
  });
}
