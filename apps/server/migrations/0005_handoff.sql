-- The hand-off queue.
CREATE TABLE "handoffs" (
	"case_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY,
	"change_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer NOT NULL,
	"queued_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"due_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"claimed_until" timestamp (3) with time zone,
	"tries" integer DEFAULT 0 NOT NULL,
	"failure" text,
	"refused" boolean DEFAULT false NOT NULL,
	"passed_on_at" timestamp (3) with time zone,
	"unconfirmed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "handoffs_case_id_position_pk" PRIMARY KEY("case_id","position")
);
--> statement-breakpoint
-- 0.2.1 marked a version as passed on after any 412, so its marks are unconfirmed.
INSERT INTO "handoffs" ("case_id", "version", "queued_at", "due_at", "passed_on_at", "unconfirmed")
SELECT "case_id", "version", "received_at", least("received_at", now()), "passed_on_at", "passed_on_at" IS NOT NULL
FROM "case_versions" ORDER BY "case_id", "version";
--> statement-breakpoint
ALTER TABLE "case_versions" DROP COLUMN "passed_on_at";
--> statement-breakpoint
CREATE INDEX "handoffs_waiting" ON "handoffs" USING btree ("refused","tries","due_at" DESC NULLS FIRST)
WHERE "passed_on_at" IS NULL;
--> statement-breakpoint
-- Its jobs only repeated what case_versions said. It stays if another program has a queue in it.
DO $$
BEGIN
	IF to_regclass('pgboss.queue') IS NULL THEN RETURN; END IF;
	IF NOT EXISTS (SELECT FROM pgboss.queue WHERE name <> 'handoff' AND name NOT LIKE '\_\_pgboss%') THEN
		DROP SCHEMA pgboss CASCADE;
	END IF;
END $$;
