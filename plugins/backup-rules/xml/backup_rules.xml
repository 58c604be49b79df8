<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 8, which cannot tell a backup from a transfer. -->
<full-backup-content>
  <exclude domain="file" path="pictures" />
  <exclude domain="file" path="spares" />
</full-backup-content>
