ALTER TABLE "patients" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "patients_by_id" ON "patients" USING btree ("id");--> statement-breakpoint
CREATE TABLE "duplicate_checks" (
	"user_id" uuid NOT NULL,
	"patient_key" text NOT NULL,
	"condition_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "duplicate_checks_user_id_patient_key_condition_id_pk" PRIMARY KEY("user_id","patient_key","condition_id")
);
