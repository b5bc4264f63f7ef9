import { act, fireEvent, screen } from '@testing-library/react-native';

export async function press(name, role = 'button') {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(target));
}

export async function fill(label, typed) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, typed));
}

export const see = async (words) => expect((await screen.findAllByText(words))[0]).toBeVisible();
