-- At the default of 100, the planner overestimates rare words and scans every listing for them.
ALTER TABLE "listings" ALTER COLUMN "search_terms" SET STATISTICS 1000;
