import { join } from 'node:path'
import { DATA_FILES_DIR } from '../assets'
import type { Db } from '../db/connection'
import type { FormPage } from './samplePdf'
import { storeForm } from './store'

const FONT = join(DATA_FILES_DIR, 'fonts', 'Inter-Regular-subset.ttf')

const PATIENT = ['Surname, such as Muḓau', 'First name', 'ID or passport number', 'Date of birth']
const NOTIFIER = ['Facility', 'Notified by', 'Phone number', 'Date and signature']

const SAMPLES: { title: string; category: string; pages: FormPage[] }[] = [
  {
    title: 'Case notification form (sample)',
    category: 'Notification',
    pages: [
      {
        heading: 'Patient',
        fields: [...PATIENT, 'Sex', 'Phone', 'Address and landmarks', 'District'],
      },
      {
        heading: 'Clinical details',
        fields: [
          'Condition',
          'Symptom onset date',
          'Diagnosis date',
          'Diagnosis method',
          'Specimen',
          'Outcome',
          'Travel history',
        ],
      },
      { heading: 'Notifier', fields: NOTIFIER },
    ],
  },
  {
    title: 'Death notification form (sample)',
    category: 'Notification',
    pages: [
      {
        heading: 'Death from a notifiable condition',
        fields: [...PATIENT, 'Condition', 'Date of death', 'Case reference', ...NOTIFIER],
      },
    ],
  },
  {
    title: 'Measles case investigation (sample)',
    category: 'Investigation',
    pages: [
      {
        heading: 'Fever with a rash',
        fields: [...PATIENT, 'Date the rash began', 'Vaccine doses', 'Contacts', ...NOTIFIER],
      },
    ],
  },
]

export async function addSampleForms(db: Db): Promise<void> {
  // pdfkit is slow to load, and is needed only when a demo is first seeded.
  const { drawSampleForm } = await import('./samplePdf')
  for (const { title, category, pages } of SAMPLES)
    await storeForm(db, { title, category, file: await drawSampleForm(title, pages, FONT) })
}
