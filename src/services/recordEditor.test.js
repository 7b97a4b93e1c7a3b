import {
  createTestFamily,
  createTestPhone,
  waitUntilIdle,
} from '../../dev/testing/createTestPhone';
import { resources } from '../data/resources';

const { children } = resources;
let family;
let phone;

beforeEach(async () => {
  family = await createTestFamily();
  phone = await createTestPhone(family);
});

const openChildEditor = () => phone.openEditor(children, { recordId: family.child.id });
const typeValues = (editor, changes) =>
  editor.saveDraft({ ...editor.initialFormValues, ...changes });

async function submitForm(editor, changes) {
  await editor.save(children.formSchema.parse({ ...editor.initialFormValues, ...changes }));
  await waitUntilIdle();
}

async function receiveOtherPhoneEdit(values) {
  await family.parent.put(`/v1/children/${family.child.id}`, { ...family.child, ...values });
  await phone.outbox.refreshGuide();
}

test('a form that was opened before another phone added an allergy does not clear it', async () => {
  const editor = openChildEditor();
  await receiveOtherPhoneEdit({ allergies: 'peanut' });
  await submitForm(editor, { bedtimeRoutine: 'Two books' });

  expect(await family.fetchChild()).toMatchObject({
    allergies: 'peanut',
    bedtimeRoutine: 'Two books',
  });
});

test('a form that was opened before another phone changed the same field conflicts', async () => {
  const editor = openChildEditor();
  await receiveOtherPhoneEdit({ allergies: 'peanut' });
  await submitForm(editor, { allergies: 'egg' });

  expect(phone.getEdits()).toMatchObject([{ theirValues: { allergies: 'peanut' } }]);
});

test('a restored draft shows its own changes beside the latest other fields', async () => {
  await typeValues(openChildEditor(), { bedtimeRoutine: 'Two bo' });
  await phone.restart();
  await receiveOtherPhoneEdit({ allergies: 'peanut' });

  expect(openChildEditor()).toMatchObject({
    hasRestoredDraft: true,
    initialFormValues: { bedtimeRoutine: 'Two bo', allergies: 'peanut' },
  });
});

test('a restored draft merges against the values that it was started from', async () => {
  await typeValues(openChildEditor(), { allergies: 'None' });
  await phone.restart();
  await receiveOtherPhoneEdit({ allergies: 'peanut' });
  await submitForm(openChildEditor());

  expect(phone.getEdits()).toMatchObject([{ theirValues: { allergies: 'peanut' } }]);
});

test('after a draft is discarded, the form merges against the values that it shows', async () => {
  await typeValues(openChildEditor(), { allergies: 'None' });
  await receiveOtherPhoneEdit({ allergies: 'peanut' });
  const editor = openChildEditor();
  await editor.discardDraft();
  await submitForm(editor, { ...editor.savedFormValues, allergies: 'peanut, egg' });

  expect((await family.fetchChild()).allergies).toBe('peanut, egg');
});

test('undoing every change removes the draft', async () => {
  const editor = openChildEditor();
  await typeValues(editor, { allergies: 'p' });
  await typeValues(editor, { allergies: '' });

  expect(openChildEditor().hasRestoredDraft).toBe(false);
});

test('saving removes the draft', async () => {
  const editor = openChildEditor();
  await typeValues(editor, { allergies: 'peanut' });
  await submitForm(editor, { allergies: 'peanut' });
  await phone.restart();

  expect(openChildEditor().hasRestoredDraft).toBe(false);
});

test('a double tap on Save creates one record', async () => {
  const editor = phone.openEditor(children);
  await Promise.all([submitForm(editor, { name: 'Ava' }), submitForm(editor, { name: 'Ava' })]);

  expect(phone.network.requests.filter((request) => request.startsWith('POST'))).toHaveLength(1);
});

test('the draft of a new record is not restored once the record is queued', async () => {
  phone.isOnline = false;
  await typeValues(phone.openEditor(children), { name: 'Ava' });
  phone.killAfterWrites(1);
  submitForm(phone.openEditor(children));
  await waitUntilIdle();
  await phone.restart();

  expect(phone.getGuide().children).toMatchObject([{ name: 'Leo' }, { name: 'Ava' }]);
  expect(phone.openEditor(children).hasRestoredDraft).toBe(false);
});

describe('the photo in a new child’s draft', () => {
  const PHOTO_URI = 'file:///picked.jpg';

  beforeEach(async () => {
    family.api.handlers.uploadChildPhoto = jest.fn();
    await phone.openEditor(children).setDraftPhoto(PHOTO_URI);
    await phone.restart();
  });

  test('survives a restart and is uploaded on Save', async () => {
    const editor = phone.openEditor(children);
    expect(editor.getDraftPhotoUri()).toBe(PHOTO_URI);

    await submitForm(editor, { name: 'Mia' });

    expect(family.api.handlers.uploadChildPhoto.mock.lastCall[0].params.id).toBe(editor.recordId);
    expect(phone.photoFiles.uris.size).toBe(0);
  });

  test('is deleted with the draft', async () => {
    await phone.openEditor(children).discardDraft();

    expect(phone.photoFiles.uris.size).toBe(0);
    expect(phone.openEditor(children).hasRestoredDraft).toBe(false);
  });

  test('is omitted when its file is missing', async () => {
    await phone.photoFiles.removeAll();
    const editor = phone.openEditor(children);
    expect(editor.getDraftPhotoUri()).toBeUndefined();

    await submitForm(editor, { name: 'Mia' });

    const child = await family.parent.get(`/v1/children/${editor.recordId}`);
    expect(child.name).toBe('Mia');
    expect(family.api.handlers.uploadChildPhoto).not.toHaveBeenCalled();
  });
});
