import { createTestSource } from '../../../../dev/testing/printFixtures';
import { createPostcard } from './postcard';
import { layOutPostcard } from './postcardLayout';

it('sets a message no larger than the long caption above it', () => {
  const postcard = createPostcard(createTestSource([{}]).photos[0]);
  const caption = 'Rome '.repeat(40);

  const [back] = layOutPostcard({ ...postcard, side: 'back', caption, message: 'See you soon' });

  const lines = back.elements.filter(element => element.kind === 'text');
  expect(lines.find(line => line.text === 'See you soon')?.fontSize).toBe(lines[0].fontSize);
});
