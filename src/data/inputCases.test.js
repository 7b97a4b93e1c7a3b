import inputCases from '../../server/testdata/input-cases.json';
import { getDialString } from '../utils/phone';
import { resources } from './resources';

// The server's tests read the same file, so both sides accept the same values.

const FIELDS_BY_KIND = {
  phone: [resources.sitters, 'phone'],
  hourlyRate: [resources.sitters, 'hourlyRate'],
  weight: [resources.children, 'weight'],
  name: [resources.children, 'name'],
  text: [resources.children, 'bedtimeRoutine'],
  date: [resources.children, 'birthDate'],
};

const repeatText = (value, count) => (count ? value.repeat(count) : value);

describe.each(Object.keys(inputCases))('%s', (kind) => {
  const [resource, fieldName] = FIELDS_BY_KIND[kind];
  const acceptedCases = inputCases[kind].filter(({ isAccepted }) => isAccepted);
  const refusedCases = inputCases[kind].filter(({ isAccepted }) => !isAccepted);

  function parseInput({ typed, repeatCount, unit }) {
    return resource.formSchema.safeParse({
      ...resource.toFormValues({ name: 'Sam', weightUnit: unit }),
      [fieldName]: repeatText(typed, repeatCount),
    });
  }

  test.each(acceptedCases)('accepts $typed', (inputCase) => {
    const expected = repeatText(inputCase.value, inputCase.repeatCount);
    expect(parseInput(inputCase).data[fieldName]).toBe(expected);
  });

  test.each(refusedCases)('refuses $typed', (inputCase) => {
    expect(parseInput(inputCase).error.issues[0]).toMatchObject({
      path: [fieldName],
      message: expect.stringContaining(inputCase.messageIncludes ?? ''),
    });
  });
});

test.each(inputCases.phone.filter(({ isAccepted }) => isAccepted))(
  '$typed is dialed as $dialString',
  ({ typed, dialString }) => {
    expect(getDialString(typed)).toBe(dialString);
  },
);
