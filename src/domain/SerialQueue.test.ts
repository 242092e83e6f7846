import { SerialQueue } from './SerialQueue';

it('starts a task only after the previous one has finished', async () => {
  const queue = new SerialQueue();
  const events = [];
  async function recordTask(name) {
    events.push(`${name} started`);
    await Promise.resolve();
    events.push(`${name} finished`);
  }

  void queue.runTask(() => recordTask('first'));
  void queue.runTask(() => recordTask('second'));
  await queue.waitUntilIdle();

  expect(events).toEqual(['first started', 'first finished', 'second started', 'second finished']);
});

it('runs the task that follows a rejected one', async () => {
  const queue = new SerialQueue();

  const results = await Promise.allSettled([
    queue.runTask(() => Promise.reject(new Error('Disk full'))),
    queue.runTask(async () => 'stored'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'stored' }]);
});
