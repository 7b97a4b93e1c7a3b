// Every phone number is in the 555-01xx range that is reserved for fiction.

const DEMO_LOGIN = { email: 'dana@example.com', password: 'backsoon-demo' };

const SHARED_CHILD_FIELDS = {
  pediatricianName: 'Dr. Patel',
  pediatricianPhone: '(202) 555-0163',
  insuranceInfo: 'Evergreen Health, member EV-448201',
};

const DEMO_SINGLETONS = {
  '/v1/profile': {
    name: 'Dana',
    phone: '(202) 555-0142',
    timeZone: 'America/New_York',
    currency: 'USD',
    emergencyNumber: '911',
    poisonControlNumber: '1-800-222-1222',
  },
  '/v1/household': {
    address: '418 Alder Street',
    crossStreets: 'Between 4th Ave and 5th Ave',
    wifiName: 'Alder House',
    wifiPassword: 'maple-otter-27',
    alarmCode: '7351',
    gateCode: 'None',
    garageCode: '9046',
    houseRules: 'Shoes off at the door.\nNo visitors, please.',
    doorLockNotes: 'Lift the back door handle before you turn the key.',
  },
  '/v1/safety-info': {
    evacuationMeetingPlace: "The big oak by the Nguyens' mailbox",
    firstAidLocation: 'Hall closet, top shelf',
    extinguisherLocation: 'Under the kitchen sink',
    flashlightLocation: 'Drawer beside the fridge',
  },
};

const DEMO_COLLECTIONS = {
  '/v1/children': [
    {
      ...SHARED_CHILD_FIELDS,
      name: 'Leo',
      birthDate: '2022-06-14',
      weight: 38,
      weightUnit: 'lb',
      allergies: 'Peanuts, tree nuts',
      epiPenLocation: 'Red pouch, hook by the back door',
      emergencyPlan: 'Swelling or trouble breathing: use the EpiPen, call 911, then call me.',
      conditions: 'Mild asthma',
      medicines: [
        {
          id: '71f4a6d2-9e38-4b5c-8d07-3a2c5f8b6e11',
          name: "Children's ibuprofen",
          dose: '5 mL',
          location: 'Bathroom cabinet, top shelf',
          minimumIntervalHours: 6,
          maximumDosesPerDay: 3,
        },
        {
          id: '71f4a6d2-9e38-4b5c-8d07-3a2c5f8b6e12',
          name: 'EpiPen Jr',
          dose: 'One pen',
          location: 'Red pouch, hook by the back door',
          isRescue: true,
        },
      ],
      mealTimes: 'Dinner at 5:45. Nothing from the bakery box.',
      napSchedule: 'None',
      bedtimeRoutine: 'Bath at 7.\nTwo books, hall light on.\nLights out by 7:45.',
      calmingTechniques: 'Blue rabbit, and counting cars from the window.',
      screenTimeRules: 'One episode, before bath.',
    },
    {
      ...SHARED_CHILD_FIELDS,
      name: 'Ava',
      birthDate: '2025-10-28',
      weight: 22,
      weightUnit: 'lb',
      hasNoKnownAllergies: true,
      mealTimes: 'Dinner with Leo, cut small. Bottle at 6:30.',
      napSchedule: '12:30 to 2:30, in the sleep sack.',
      bedtimeRoutine: 'Bottle, one song, white noise on.',
      bathInstructions: 'Two inches of water. Never step out.',
      calmingTechniques: 'Walk the hallway and hum.',
    },
  ],
  '/v1/pets': [
    {
      name: 'Biscuit',
      breed: 'Beagle',
      feedingSchedule: 'One cup at 6 PM.',
      walkSchedule: 'The yard is enough in the evening.',
      behaviorWarnings: 'Bolts through an open gate.',
      childInteractionRules: 'Keep Ava away from the food bowl.',
      vetName: 'Northside Animal Clinic',
      vetPhone: '(202) 555-0188',
      vaccines: [{ name: 'Rabies', date: '2026-04-02' }],
    },
  ],
  '/v1/emergency-contacts': [
    { name: 'Ruth', phone: '(202) 555-0177', relationship: 'Grandma', order: 0 },
    { name: 'Minh Nguyen', phone: '(202) 555-0131', relationship: 'Next door', order: 1 },
  ],
  '/v1/medical-facilities': [
    {
      kind: 'hospital',
      name: "Children's Hospital",
      address: '900 Hill Road',
      phone: '(202) 555-0100',
    },
  ],
  '/v1/activities': [
    { title: 'Alder Park playground', notes: 'Home before dark. Bring the red pouch.' },
    { title: 'Library story time', notes: 'Saturdays at 10.' },
    { title: 'Backyard', notes: 'Keep the gate latched.' },
  ],
  '/v1/sitters': [
    {
      name: 'Maya',
      phone: '(202) 555-0155',
      relationship: 'Babysitter',
      hourlyRate: 18,
      notes: 'CPR certified. Free most weeknights.',
    },
    { name: 'Grandma Ruth', phone: '(202) 555-0177', relationship: 'Grandparent' },
  ],
};

module.exports = { DEMO_COLLECTIONS, DEMO_LOGIN, DEMO_SINGLETONS };
