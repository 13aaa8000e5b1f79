DROP INDEX "cases_by_facility";--> statement-breakpoint
ALTER TABLE "cases"
  ADD COLUMN "search_terms" tsvector DEFAULT '' NOT NULL,
  ADD COLUMN "sort_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
-- foldWords of packages/domain, for the cases that are already stored. `apostrophe` replaces each.
CREATE FUNCTION pg_temp.fold_words(typed text, apostrophe text DEFAULT '') RETURNS text[]
LANGUAGE sql IMMUTABLE AS $$
  SELECT array_remove(regexp_split_to_array(
    lower(regexp_replace(
      normalize(regexp_replace(typed, '[''`´‘’ʼ]', apostrophe, 'g'), NFKD),
      '[\u00ad\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]', '', 'g')),
    '[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+'), '')
$$;--> statement-breakpoint
CREATE FUNCTION pg_temp.fold_compact(typed text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$ SELECT array_to_string(pg_temp.fold_words(typed), '') $$;--> statement-breakpoint
UPDATE "cases" SET
  "search_terms" = array_to_tsvector(array_remove(array_remove(
    pg_temp.fold_words(surname || ' ' || "firstName")
      || pg_temp.fold_words(surname || ' ' || "firstName", ' ')
      || ARRAY[
        pg_temp.fold_compact(surname), pg_temp.fold_compact("firstName"),
        pg_temp.fold_compact("idNumber"), pg_temp.fold_compact("folderNumber"),
        pg_temp.fold_compact(content ->> 'specimenBarcode')],
    NULL), '')),
  "sort_name" = left(pg_temp.fold_compact(surname) || ' ' || pg_temp.fold_compact("firstName"), 100)
FROM "case_versions", jsonb_to_record(content -> 'patient')
  AS patient(surname text, "firstName" text, "idNumber" text, "folderNumber" text)
WHERE case_versions.case_id = cases.id AND case_versions.version = cases.content_version;--> statement-breakpoint
DROP FUNCTION pg_temp.fold_compact, pg_temp.fold_words;--> statement-breakpoint
CREATE INDEX "cases_by_term" ON "cases" USING gin ("search_terms") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "cases_by_reference_end" ON "cases" USING btree ((reverse(replace("reference", '-', '')) COLLATE "C"));--> statement-breakpoint
CREATE INDEX "cases_by_former_reference_end" ON "cases" USING btree ((reverse(replace("former_reference", '-', '')) COLLATE "C")) WHERE former_reference is not null;--> statement-breakpoint
CREATE INDEX "cases_by_household" ON "cases" USING btree ("household_id") WHERE household_id is not null;--> statement-breakpoint
CREATE INDEX "cases_by_facility" ON "cases" USING btree ("facility_id","serial","diagnosis_date","condition_id","counted","classification");--> statement-breakpoint
CREATE INDEX "cases_by_diagnosis" ON "cases" USING btree ("diagnosis_date","counted","classification");--> statement-breakpoint
CREATE INDEX "cases_by_name" ON "cases" USING btree ("sort_name");--> statement-breakpoint
CREATE INDEX "cases_uncommon" ON "cases" USING btree ("facility_id") WHERE outcome = 'died' or counted_death or status = 'returned' or withdrawn or not counted;
