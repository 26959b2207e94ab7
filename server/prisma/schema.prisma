generator client {
  provider = "prisma-client"
  output   = "../src/generated"
}

datasource db {
  provider = "postgresql"
}

model SyncBlob {
  groupId   String   @id @map("group_id")
  tokenHash String   @map("token_hash")
  etag      String
  content   Bytes
  updatedAt DateTime @updatedAt @map("updated_at") @db.Timestamptz(3)

  @@map("sync_blobs")
}
