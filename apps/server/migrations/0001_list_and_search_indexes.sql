DROP INDEX "cases_facility_id_serial_diagnosis_date_index";--> statement-breakpoint
DROP INDEX "cases_created_by_serial_diagnosis_date_index";--> statement-breakpoint
DROP INDEX "cases_diagnosis_date_index";--> statement-breakpoint
DROP INDEX "patients_facility_id_updated_at_index";--> statement-breakpoint
DROP INDEX "patients_terms_index";--> statement-breakpoint
CREATE INDEX "cases_by_facility" ON "cases" USING btree ("facility_id","serial","diagnosis_date","condition_id");--> statement-breakpoint
CREATE INDEX "cases_by_author" ON "cases" USING btree ("created_by","serial","diagnosis_date","condition_id");--> statement-breakpoint
CREATE INDEX "cases_by_run" ON "cases" USING btree (("serial" / 4096),"diagnosis_date");--> statement-breakpoint
CREATE INDEX "cases_condition_id_diagnosis_date_index" ON "cases" USING btree ("condition_id","diagnosis_date");--> statement-breakpoint
CREATE INDEX "patients_by_facility" ON "patients" USING btree ("facility_id","updated_at","changed_in");--> statement-breakpoint
CREATE INDEX "patients_by_term" ON "patients" USING gin ("terms",(array[date_bin(interval '1000 hours', "updated_at", timestamptz '2000-01-01Z')])) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "facilities_district_index" ON "facilities" USING btree ("district");--> statement-breakpoint
CREATE INDEX "facilities_province_index" ON "facilities" USING btree ("province");