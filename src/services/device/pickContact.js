import { Contact, requestPermissionsAsync } from 'expo-contacts';

export async function pickContact() {
  const permission = await requestPermissionsAsync();
  if (!permission.granted) {
    return { status: 'denied' };
  }
  const contact = await Contact.presentPicker();
  if (!contact) {
    return { status: 'cancelled' };
  }
  try {
    return { status: 'picked', ...(await readContact(contact)) };
  } catch (cause) {
    // With limited access, iOS offers every contact but lets the app read only the shared ones.
    if (permission.accessPrivileges === 'limited') {
      return { status: 'denied' };
    }
    throw new Error('That contact couldn’t be opened. Type the details instead.', { cause });
  }
}

async function readContact(contact) {
  const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
  // A link is sent by text, which a landline cannot receive.
  const phone = phones.find(({ label }) => /mobile|iphone/i.test(label ?? '')) ?? phones[0];
  return { name: name ?? '', phone: phone?.number ?? '' };
}
