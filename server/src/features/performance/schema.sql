-- Keeps a history uncompressed and in its row's page, so that a slice costs one page read.
ALTER TABLE "metric_histories" SET (toast_tuple_target = 8160);--> statement-breakpoint
ALTER TABLE "metric_histories" ALTER COLUMN "counts" SET STORAGE EXTERNAL;
