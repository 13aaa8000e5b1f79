CREATE SEQUENCE "public"."case_serials" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "links" (
	"user_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "links_user_id_facility_id_pk" PRIMARY KEY("user_id","facility_id")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"requester_id" uuid NOT NULL,
	"target_role_id" uuid,
	"target_facility_id" uuid,
	"justification" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"decided_by" uuid,
	"reason" text,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_in_failures" (
	"username_digest" text NOT NULL,
	"source" text NOT NULL,
	"failures" integer NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_failures_username_digest_source_pk" PRIMARY KEY("username_digest","source")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"username" text NOT NULL,
	"password_hash" text NOT NULL,
	"full_name" text NOT NULL,
	"email" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"job_title" text DEFAULT '' NOT NULL,
	"role_id" uuid NOT NULL,
	"status" text NOT NULL,
	"active_facility_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"action" text NOT NULL,
	"user_id" uuid,
	"address" text,
	"case_ids" uuid[] DEFAULT '{}' NOT NULL,
	"patient_ids" uuid[] DEFAULT '{}' NOT NULL,
	"detail" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "case_events" (
	"case_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "case_events_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"from_status" text,
	"to_status" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"by_user_id" uuid NOT NULL,
	"note" text NOT NULL,
	"version" integer,
	CONSTRAINT "case_events_case_id_id_pk" PRIMARY KEY("case_id","id")
);
--> statement-breakpoint
CREATE TABLE "case_versions" (
	"case_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"content" jsonb NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"passed_on_at" timestamp (3) with time zone,
	CONSTRAINT "case_versions_case_id_version_pk" PRIMARY KEY("case_id","version")
);
--> statement-breakpoint
CREATE TABLE "cases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint NOT NULL,
	"reference" text NOT NULL,
	"status" text NOT NULL,
	"version" integer NOT NULL,
	"content_version" integer NOT NULL,
	"facility_id" uuid NOT NULL,
	"condition_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"diagnosis_date" date NOT NULL,
	"identity_keys" text[] NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"changed_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "patients" (
	"facility_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"details" jsonb NOT NULL,
	"terms" "tsvector" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "patients_facility_id_id_pk" PRIMARY KEY("facility_id","id")
);
--> statement-breakpoint
CREATE TABLE "surnames" (
	"token" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conditions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"requires_specimen" boolean NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"icd10" text,
	"synonyms" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "conditions_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"district" text NOT NULL,
	"province" text NOT NULL,
	"type" text NOT NULL,
	"notify_phone" text,
	CONSTRAINT "facilities_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "forms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"file_key" text NOT NULL,
	"version" text NOT NULL,
	"file" "bytea" NOT NULL,
	CONSTRAINT "forms_title_unique" UNIQUE("title")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"signing_secret" text NOT NULL,
	"reference_tag" uuid DEFAULT gen_random_uuid() NOT NULL,
	"demo_password_hash" text
);
--> statement-breakpoint
CREATE TABLE "roles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"can_approve" boolean NOT NULL,
	"scope" text NOT NULL,
	CONSTRAINT "roles_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_target_role_id_roles_id_fk" FOREIGN KEY ("target_role_id") REFERENCES "public"."roles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_target_facility_id_facilities_id_fk" FOREIGN KEY ("target_facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_role_id_roles_id_fk" FOREIGN KEY ("role_id") REFERENCES "public"."roles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_active_facility_id_facilities_id_fk" FOREIGN KEY ("active_facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_events" ADD CONSTRAINT "case_events_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_versions" ADD CONSTRAINT "case_versions_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_condition_id_conditions_id_fk" FOREIGN KEY ("condition_id") REFERENCES "public"."conditions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "requests_requester_id_index" ON "requests" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "requests_status_created_at_index" ON "requests" USING btree ("status","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "requests_pending_once" ON "requests" USING btree ("requester_id","type",coalesce("target_facility_id", "target_role_id")) WHERE "requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "sign_in_failures_source_index" ON "sign_in_failures" USING btree ("source");--> statement-breakpoint
CREATE INDEX "sign_in_failures_last_at_index" ON "sign_in_failures" USING btree ("last_at");--> statement-breakpoint
CREATE INDEX "audit_entries_at_index" ON "audit_entries" USING brin ("at");--> statement-breakpoint
CREATE INDEX "cases_serial_diagnosis_date_index" ON "cases" USING btree ("serial","diagnosis_date");--> statement-breakpoint
CREATE INDEX "cases_facility_id_serial_diagnosis_date_index" ON "cases" USING btree ("facility_id","serial","diagnosis_date");--> statement-breakpoint
CREATE INDEX "cases_condition_id_serial_diagnosis_date_index" ON "cases" USING btree ("condition_id","serial","diagnosis_date");--> statement-breakpoint
CREATE INDEX "cases_created_by_serial_diagnosis_date_index" ON "cases" USING btree ("created_by","serial","diagnosis_date");--> statement-breakpoint
CREATE INDEX "cases_diagnosis_date_index" ON "cases" USING btree ("diagnosis_date");--> statement-breakpoint
CREATE INDEX "cases_changed_in_serial_index" ON "cases" USING btree ("changed_in","serial");--> statement-breakpoint
CREATE INDEX "patients_facility_id_updated_at_index" ON "patients" USING btree ("facility_id","updated_at");--> statement-breakpoint
CREATE INDEX "patients_updated_at_index" ON "patients" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "patients_terms_index" ON "patients" USING gin ("terms") WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "surnames_by_start" ON "surnames" USING btree (length("token"),"token" collate "C");--> statement-breakpoint
CREATE INDEX "surnames_by_end" ON "surnames" USING btree (length("token"),reverse("token") collate "C");--> statement-breakpoint
INSERT INTO "installation" ("signing_secret")
VALUES (gen_random_uuid()::text || gen_random_uuid()::text || gen_random_uuid()::text);
--> statement-breakpoint
INSERT INTO "roles" ("code", "name", "scope", "can_approve") VALUES
	('nurse', 'Nurse', 'facility', false),
	('clinician', 'Clinician', 'facility', false),
	('infection-control', 'Infection control', 'facility', false),
	('facility-approver', 'Facility approver', 'facility', true),
	('district-official', 'District official', 'district', false),
	('district-approver', 'District approver', 'district', true),
	('province-official', 'Provincial official', 'province', false),
	('province-approver', 'Provincial approver', 'province', true),
	('national-official', 'National official', 'national', false),
	('national-approver', 'National approver', 'national', true);
--> statement-breakpoint
CREATE FUNCTION "renew_reference_tag"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE "installation" SET "reference_tag" = gen_random_uuid();
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER "renew_reference_tag" AFTER INSERT OR UPDATE OR DELETE ON "roles"
FOR EACH STATEMENT EXECUTE FUNCTION "renew_reference_tag"();
--> statement-breakpoint
CREATE TRIGGER "renew_reference_tag" AFTER INSERT OR UPDATE OR DELETE ON "facilities"
FOR EACH STATEMENT EXECUTE FUNCTION "renew_reference_tag"();
--> statement-breakpoint
CREATE TRIGGER "renew_reference_tag" AFTER INSERT OR UPDATE OR DELETE ON "conditions"
FOR EACH STATEMENT EXECUTE FUNCTION "renew_reference_tag"();
--> statement-breakpoint
CREATE FUNCTION "refuse_audit_change"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'The audit trail is append-only';
END $$;
--> statement-breakpoint
CREATE TRIGGER "append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "audit_entries"
FOR EACH STATEMENT EXECUTE FUNCTION "refuse_audit_change"();
