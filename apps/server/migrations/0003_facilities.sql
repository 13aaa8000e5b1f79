-- Facility details, closing, and usual symptoms.
ALTER TABLE "facilities"
	ADD COLUMN "sub_district" text,
	ADD COLUMN "registration_number" text,
	ADD COLUMN "phone" text,
	ADD COLUMN "active" boolean DEFAULT true NOT NULL;
--> statement-breakpoint
ALTER TABLE "conditions" ADD COLUMN "symptoms" text[] DEFAULT '{}' NOT NULL;
--> statement-breakpoint
-- A new database has no conditions yet, and gets these from data/conditions.csv.
UPDATE "conditions" SET "symptoms" = string_to_array("usual"."symptoms", '|')
FROM (VALUES
	('AFP', 'sudden limb weakness|floppy limbs|reduced reflexes|fever|difficulty breathing'),
	('RHEUMATIC-FEVER', 'fever|joint pain|heart murmur|chorea|recent sore throat|rash'),
	('AGRICULTURAL-POISONING', 'vomiting|drooling|sweating|pinpoint pupils|difficulty breathing|seizures'),
	('ANTHRAX', 'black skin sore|swelling|fever|difficulty breathing|abdominal pain'),
	('BOTULISM', 'double vision|drooping eyelids|difficulty swallowing|slurred speech|descending weakness'),
	('CHOLERA', 'watery diarrhoea|vomiting|dehydration|leg cramps|shock'),
	('CONGENITAL-RUBELLA', 'cataracts|heart defect|hearing loss|microcephaly|purpura'),
	('DIPHTHERIA', 'sore throat|throat membrane|swollen neck|fever|stridor'),
	('ENTERIC-FEVER', 'fever|headache|abdominal pain|diarrhoea|constipation|rash'),
	('FOODBORNE-OUTBREAK', 'vomiting|diarrhoea|abdominal cramps|nausea|fever'),
	('HUS', 'bloody diarrhoea|pallor|little urine|bruising|swelling'),
	('LISTERIOSIS', 'fever|muscle pain|headache|stiff neck|confusion|diarrhoea'),
	('MALARIA', 'fever|chills|headache|vomiting|jaundice|confusion'),
	('MEASLES', 'fever|rash|cough|runny nose|red eyes|Koplik spots'),
	('MERCURY-POISONING', 'tremor|numbness|mood change|sore gums|unsteady walk'),
	('MENINGOCOCCAL', 'fever|headache|stiff neck|purpuric rash|vomiting|confusion'),
	('MPOX', 'rash|fever|swollen lymph nodes|headache|muscle pain|genital sores'),
	('PERTUSSIS', 'coughing fits|whoop|vomiting after coughing|apnoea|cyanosis'),
	('PLAGUE', 'fever|chills|painful lymph nodes|cough|bloody sputum'),
	('POLIO', 'sudden limb weakness|fever|muscle pain|stiff neck|difficulty breathing'),
	('RABIES', 'hydrophobia|agitation|drooling|tingling at the bite|paralysis|fever'),
	('NOVEL-RESPIRATORY', 'fever|cough|difficulty breathing|sore throat|muscle pain'),
	('RIFT-VALLEY-FEVER', 'fever|muscle pain|headache|blurred vision|bleeding|jaundice'),
	('RUBELLA', 'rash|fever|swollen lymph nodes|joint pain|red eyes'),
	('SMALLPOX', 'fever|pustular rash|headache|back pain'),
	('VHF', 'fever|bleeding|headache|muscle pain|vomiting|diarrhoea'),
	('YELLOW-FEVER', 'fever|jaundice|headache|muscle pain|vomiting|bleeding'),
	('BILHARZIA', 'blood in urine|painful urination|abdominal pain|blood in stool|fever'),
	('BRUCELLOSIS', 'fever|night sweats|joint pain|back pain|tiredness'),
	('CONGENITAL-SYPHILIS', 'peeling rash|snuffles|enlarged liver or spleen|jaundice|anaemia'),
	('HIB', 'fever|stiff neck|difficulty breathing|stridor|lethargy'),
	('HEPATITIS-A', 'jaundice|dark urine|nausea|abdominal pain|tiredness|fever'),
	('HEPATITIS-B', 'jaundice|dark urine|nausea|abdominal pain|tiredness|fever'),
	('HEPATITIS-C', 'jaundice|dark urine|nausea|abdominal pain|tiredness|fever'),
	('HEPATITIS-E', 'jaundice|dark urine|nausea|abdominal pain|tiredness|fever'),
	('LEAD-POISONING', 'abdominal pain|constipation|anaemia|irritability|developmental delay|seizures'),
	('LEGIONELLOSIS', 'fever|cough|difficulty breathing|muscle pain|diarrhoea|confusion'),
	('LEPROSY', 'pale skin patches|numbness|thickened nerves|muscle weakness|painless sores'),
	('MATERNAL-DEATH', 'bleeding|high blood pressure|seizures|sepsis|difficulty breathing'),
	('HELMINTHS', 'abdominal pain|diarrhoea|worms in stool|anaemia|poor growth'),
	('TETANUS', 'lockjaw|muscle spasms|stiff neck|difficulty swallowing|unable to suck'),
	('TB-PULMONARY', 'cough|night sweats|weight loss|fever|coughing blood|chest pain'),
	('TB-EXTRAPULMONARY', 'weight loss|night sweats|fever|swollen lymph nodes|headache|back pain'),
	('TB-MDR', 'cough|night sweats|weight loss|fever|coughing blood|chest pain'),
	('TB-XDR', 'cough|night sweats|weight loss|fever|coughing blood|chest pain'),
	('RESISTANT-GONORRHOEA', 'discharge|painful urination|lower abdominal pain|testicular pain'),
	('ARBOVIRUS-ENDEMIC', 'fever|rash|joint pain|headache|muscle pain'),
	('ARBOVIRUS-IMPORTED', 'fever|rash|joint pain|headache|pain behind the eyes|bleeding'),
	('SALMONELLOSIS', 'diarrhoea|fever|abdominal cramps|vomiting'),
	('STEC', 'bloody diarrhoea|abdominal cramps|vomiting|little urine'),
	('SHIGELLOSIS', 'bloody diarrhoea|fever|abdominal cramps|tenesmus'),
	('CPE', 'fever|sepsis|wound infection|pneumonia|urinary infection'),
	('VRE', 'fever|sepsis|wound infection|urinary infection'),
	('GISA', 'fever|sepsis|wound infection|abscess|pneumonia'),
	('RESISTANT-PSEUDOMONAS', 'fever|sepsis|wound infection|pneumonia|urinary infection'),
	('RESISTANT-ACINETOBACTER', 'fever|sepsis|wound infection|pneumonia|urinary infection'),
	('C-DIFFICILE', 'watery diarrhoea|abdominal pain|fever|nausea')
) AS "usual" ("code", "symptoms")
WHERE "conditions"."code" = "usual"."code";
--> statement-breakpoint
-- Categories that differ only in letter case were listed apart.
UPDATE "forms" SET "category" = (
	SELECT min("other"."category" COLLATE "C") FROM "forms" AS "other"
	WHERE lower("other"."category") = lower("forms"."category"));
--> statement-breakpoint
-- Uncompressed, so that a piece of a file can be read without all that comes before it.
ALTER TABLE "forms" ALTER COLUMN "file" SET STORAGE EXTERNAL;
