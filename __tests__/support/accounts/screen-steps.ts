import { screen, userEvent } from '@testing-library/react-native';
import { server } from '../app/app-server';
import { createJpegBytes } from '../gateways/media-samples';
import { getLatestCode } from './codes';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pasteText(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Waits for the code field, lets the server send, and resolves with the code that the team's member received. */
export async function receiveCode(teamId: string): Promise<string> {
  await screen.findByLabelText('Code');
  await server.advanceTime(0);
  return getLatestCode(await server.getSends(teamId));
}

export async function requestEmailCode({ email, teamId }: { email: string; teamId: string }): Promise<string> {
  await pasteText('Email address', email);
  await pressButton('Send code');
  return receiveCode(teamId);
}

/** Downloads the photo as its image view would, and resolves with the URI of the file that was uploaded. */
export async function downloadPhoto(displayName: string): Promise<string> {
  const photo = (await screen.findAllByLabelText(`Photo of ${displayName}`)).at(-1);
  const [{ uri, headers }] = [photo?.props.source].flat();
  const bytes = Buffer.from(await (await fetch(uri, { headers })).arrayBuffer());
  return bytes.subarray(createJpegBytes('').length).toString();
}
