-- Infection control's wider view, standing links, reset codes, last contact and practice numbers.
ALTER TABLE "roles" ADD COLUMN "can_oversee" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "roles" SET "can_oversee" = true WHERE "scope" <> 'facility' OR "code" = 'infection-control';--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "practice_number" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "password_issued" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- No one could choose a password before. The demo's shared one is not worth changing.
UPDATE "users" SET "password_issued" = true
WHERE "password_hash" IS DISTINCT FROM (SELECT "demo_password_hash" FROM "installation");--> statement-breakpoint
ALTER TABLE "links" ADD COLUMN "by_district" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "links_facility_id_index" ON "links" USING btree ("facility_id");--> statement-breakpoint
CREATE TABLE "district_links" (
	"user_id" uuid NOT NULL,
	"district" text NOT NULL,
	"except_facility_ids" uuid[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "district_links_user_id_district_pk" PRIMARY KEY("user_id","district"),
	CONSTRAINT "district_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id")
);
--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "target_area" text;--> statement-breakpoint
-- A newer request for a role or a home facility replaces the older.
UPDATE "requests" AS "older" SET "status" = 'withdrawn', "decided_by" = "requester_id", "decided_at" = now()
WHERE "status" = 'pending' AND "type" IN ('role', 'facility') AND EXISTS (
	SELECT FROM "requests" AS "newer"
	WHERE "newer"."requester_id" = "older"."requester_id" AND "newer"."type" = "older"."type"
		AND "newer"."status" <> 'rejected' AND "newer"."created_at" > "older"."created_at"
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"issued_by" uuid NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"code_hash" text,
	"tries" integer DEFAULT 0 NOT NULL,
	"used_at" timestamp (3) with time zone,
	CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id"),
	CONSTRAINT "reset_codes_issued_by_users_id_fk" FOREIGN KEY ("issued_by") REFERENCES "public"."users"("id")
);
--> statement-breakpoint
CREATE INDEX "reset_codes_user_id_issued_at_index" ON "reset_codes" USING btree ("user_id","issued_at");--> statement-breakpoint
CREATE INDEX "reset_codes_issued_by_issued_at_index" ON "reset_codes" USING btree ("issued_by","issued_at");--> statement-breakpoint
CREATE TABLE "last_contacts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "last_contacts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id")
);
--> statement-breakpoint
-- Without this, every facility would read as out of contact on the day of the upgrade.
INSERT INTO "last_contacts" ("user_id", "at")
SELECT "user_id", max("at") FROM "audit_entries"
WHERE "action" <> 'signIn.refused' AND "user_id" IN (SELECT "id" FROM "users")
GROUP BY "user_id";
