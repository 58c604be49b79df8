<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12. A transfer has no rules here, so it takes everything. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="pictures" />
    <exclude domain="file" path="spares" />
  </cloud-backup>
</data-extraction-rules>
