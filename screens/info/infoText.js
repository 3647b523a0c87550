export const DISCLAIMER =
  'This app is for wellness, not for diagnosis. It is not a sleep or safety monitor. If you feel unwell, get help, no matter what it shows.';

export const TOPICS = [
  {
    key: 'spo2',
    title: 'SpO2: blood oxygen',
    text: 'The sensor shines light through your finger to estimate how much of the haemoglobin in your arteries is carrying oxygen. Expect lower values at altitude.',
  },
  {
    key: 'pr',
    title: 'Pulse',
    text: 'How many times your heart beats in a minute, measured at your finger. It rises with effort, and changes with fitness.',
  },
  {
    key: 'pi',
    title: 'PI: perfusion index',
    text: 'How strongly blood flows in your finger: the part of the light signal that pulses, compared with the part that does not. It varies a lot from person to person, so compare it only with your own readings.',
  },
  {
    key: 'rrp',
    title: 'RRp: respiration rate',
    text: 'Breaths per minute, worked out from the way each breath shapes your pulse wave. It may need about a minute to appear. Movement, weak blood flow or an uneven heart rhythm can throw it off.',
    note: 'A dim value has low confidence. It is stored, but not counted in any average.',
  },
  {
    key: 'pvi',
    title: 'PVI: pleth variability index',
    text: 'How much PI varies during a breath. A higher PVI may point to lower hydration or harder breathing, but it is not a hydration score. Posture alone moved the average from 18 to 25 in one study of 25 people (Keller, 2008).',
    note: 'Compare it only with your own readings, taken the same way. These can also change it:',
    list: [
      'How fast you breathe',
      'How deeply you breathe',
      'Body position',
      'Movement',
      'How narrow or relaxed your blood vessels are',
      'Blood flow in the finger',
      'Ordinary change from moment to moment',
      'The shape of your pulse wave',
      'Heart or circulation conditions',
    ],
  },
  {
    key: 'guidance',
    title: 'Getting a steady PVI',
    text: 'PVI takes longer than a minute to settle.',
    list: [
      'Use the same body position each time.',
      'Keep still, and do not talk.',
      'Breathe at a steady rate and depth.',
      'Wait until the value turns bright. That is high confidence.',
    ],
  },
  {
    key: 'recovery',
    title: 'Heart-rate recovery',
    regional: true,
    text: 'How far your pulse falls from its peak in the first minute after you stop. Aerobic training tends to make the drop larger. Posture and movement affect it, so take the test the same way each time.',
  },
  {
    key: 'accuracy',
    title: 'What affects accuracy',
    text: 'An oximeter gives an estimate: when it shows 90, the true value may be anywhere from 86 to 94 (FDA, 2021). A trend tells you more than one number. Readings are affected by:',
    list: [
      'Poor circulation and cold hands',
      'Skin colour: on darker skin it can read too high',
      'Skin thickness',
      'Tobacco',
      'Nail polish',
    ],
  },
];
