import { screen } from '@testing-library/react-native';
import { createProduct, createUniqueWord, registerShopper } from './api';
import { uploadPhoto } from './photos';
import { renderApp } from './renderApp';

export async function createPost({ caption = createUniqueWord(), hasPhoto = false } = {}) {
  const [author, reader, product] = await Promise.all([
    registerShopper('Test Author'),
    registerShopper('Test Reader'),
    createProduct(),
  ]);
  const photoUrl = hasPhoto ? await uploadPhoto(author, 'post') : null;
  const post = await author.post('/posts', { productId: product.id, caption, photoUrl });
  return { author, reader, post, path: `posts/${post.id}` };
}

export async function openPost(role: 'author' | 'reader', options = {}) {
  const fixture = await createPost(options);
  await renderApp({ shopper: fixture[role], path: fixture.path });
  await screen.findByText(/^No comments yet/);
  return fixture;
}

export function findCounter(name: string, count: number) {
  return screen.findByRole('button', { name, value: { text: String(count) } });
}
