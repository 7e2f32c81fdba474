-- Counters that a crash may lose, so they skip the log and its fsync.
ALTER TABLE "pacers" SET UNLOGGED;--> statement-breakpoint
ALTER TABLE "rate_limits" SET UNLOGGED;
