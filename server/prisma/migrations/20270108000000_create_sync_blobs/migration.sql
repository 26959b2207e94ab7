CREATE TABLE "sync_blobs" (
    "group_id" TEXT NOT NULL,
    "token_hash" TEXT NOT NULL,
    "etag" TEXT NOT NULL,
    "content" BYTEA NOT NULL,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "sync_blobs_pkey" PRIMARY KEY ("group_id")
);
