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
  const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
  // A link is sent by text, which a landline cannot receive.
  const phone = phones.find(({ label }) => /mobile|iphone/i.test(label ?? '')) ?? phones[0];
  return { status: 'picked', name: name ?? '', phone: phone?.number ?? '' };
}
