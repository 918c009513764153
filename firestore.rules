rules_version = '2';

// A person writes only documents that they authored. Everything shared is written by a function.
// Whatever is not allowed here is denied. So is a request on which a rule fails, as it does when
// nobody is signed in, or when a method of text is called on anything else.
// A batch runs its rules for each record, so they make few calls, and hand on what they look up.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Who is asking ----

    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // Claims stay stale for up to an hour, so the role and stores come from the user document.
    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isMember(user, orgId) {
      return request.auth.token.orgId == orgId && user.orgId == orgId && user.disabled == false;
    }

    function worksIn(user, orgId, storeId) {
      return isMember(user, orgId) && (user.role == 'admin' || storeId in user.storeIds);
    }

    function inOrg(orgId) {
      return isMember(me(), orgId);
    }

    function adminOf(orgId) {
      return inOrg(orgId) && me().role == 'admin';
    }

    function readsOrg() {
      return inOrg(resource.data.orgId);
    }

    function readsStore() {
      return worksIn(me(), resource.data.orgId, resource.data.storeId);
    }

    // ---- What a person may write ----

    function ownsId(id) {
      return id.split('_')[0] == request.auth.uid;
    }

    function withinGrace(since) {
      return request.time.toMillis() < since + 14 * 24 * 3600 * 1000;
    }

    // Work begun before a lapse still syncs for 14 days, as in canStillSync.
    function entitled(orgId, beganAt) {
      let until = stored('organisations', orgId).entitledUntil;
      return request.time.toMillis() < until || (beganAt < until && withinGrace(until));
    }

    // Starter counts only active stores, so an archived one takes logs only while devices catch up.
    // A store that an earlier release archived has no archivedAt until its next change.
    function takesLogs(store) {
      return !store.archived || stored('organisations', store.orgId).plan != 'starter'
        || withinGrace(store.get('archivedAt', store.history[store.history.size() - 1].from));
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]*') && value.size() <= 400;
    }

    function isInstant(value) {
      return value is int && value >= 0 && value < 100000000000000;
    }

    function isDate(value) {
      return value.matches('[1-9][0-9]{3}-(0[1-9]|1[0-2])-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
    }

    function isText(value, most) {
      return value.trim().size() > 0 && value.size() <= most;
    }

    function isNote(value) {
      return value == null || isText(value, 5000);
    }

    // Unlike "is number", this refuses NaN and infinity.
    function isDegrees(value) {
      return value > -10000 && value < 10000;
    }

    function isActionOf(record, actionId) {
      return actionId.split('_')[0:2] == [record.orgId, record.storeId];
    }

    // A record of the caller's, in one of their stores, with exactly these fields beside the common ones.
    function authored(id, record, store, author, beganAt, fields) {
      return ownsId(id) && isId(id) && record.id == id && author == request.auth.uid
        && worksIn(me(), record.orgId, record.storeId) && store.orgId == record.orgId
        && record.keys().toSet() == fields.concat(['id', 'orgId', 'storeId', 'date', 'deviceAt']).toSet()
        && isDate(record.date) && isInstant(record.deviceAt) && isInstant(beganAt)
        && entitled(record.orgId, beganAt);
    }

    // After a lost reply the SDK sends the same write again.
    function repeats(id) {
      return ownsId(id) && inOrg(resource.data.orgId) && request.resource.data == resource.data;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // ---- Written only by functions ----

    match /organisations/{id} { allow read: if readsOrg(); }
    match /templateItems/{id} { allow read: if readsOrg(); }
    match /templateVersions/{id} { allow read: if readsOrg(); }
    match /timerTargets/{id} { allow read: if readsOrg(); }
    match /checklistTemplates/{id} { allow read: if readsOrg(); }
    match /invitations/{id} { allow read: if adminOf(resource.data.orgId); }
    match /stores/{id} { allow read: if worksIn(me(), resource.data.orgId, resource.data.id); }
    match /equipment/{id} { allow read: if readsStore(); }
    match /actions/{id} { allow read: if readsStore(); }
    match /checklistLogs/{id} { allow read: if readsStore(); }
    match /foodLimits/{id} { allow read: if readsOrg(); }
    match /foodLogs/{id} { allow read: if readsStore(); }
    match /rollups/{id} { allow read: if readsStore(); }

    match /coachNotes/{id} {
      // Starter has no chat and no weekly summaries. A lapse hides nothing.
      function readsPaid() {
        return readsOrg() && me().role != 'inspector'
          && stored('organisations', resource.data.orgId).plan != 'starter';
      }
      allow read: if resource.data.kind in ['inspection_summary', 'game_plan'] && readsStore();
      // The chain's summary has no store, so only an admin passes.
      allow read: if resource.data.kind == 'weekly' && readsPaid() && readsStore();
      allow read: if resource.data.kind == 'chat' && readsPaid() && resource.data.askerId == request.auth.uid;
    }

    // ---- Written by their author ----

    match /users/{id} {
      // One's own document says whether one has an organisation, or has lost access.
      allow get: if request.auth != null && request.auth.uid == id;
      allow read: if readsOrg();
      allow update: if readsOrg() && request.auth.uid == id
        && changesOnly(['displayName']) && isText(request.resource.data.displayName, 80);
    }

    match /tempLogs/{id} {
      function valid(log) {
        let store = stored('stores', log.storeId);
        return authored(id, log, store, log.userId, log.loggedAt, ['userId', 'equipmentId', 'equipmentName',
            'minC', 'maxC', 'enteredValue', 'enteredUnit', 'readingC', 'outOfRange', 'correctiveNote',
            'correctsId', 'reason', 'loggedAt'])
          && takesLogs(store) && isId(log.equipmentId) && isText(log.equipmentName, 80)
          && isDegrees(log.minC) && isDegrees(log.maxC) && log.enteredUnit in ['C', 'F']
          && log.outOfRange is bool && isNote(log.correctiveNote) && isNote(log.reason)
          && (log.enteredValue == null
            ? log.readingC == null && !log.outOfRange && log.reason != null
            : isDegrees(log.enteredValue) && isDegrees(log.readingC))
          && (!log.outOfRange || log.correctiveNote != null)
          && (log.correctsId == null || (isId(log.correctsId) && log.reason != null));
      }
      allow read: if readsStore();
      allow create, update: if resource == null ? valid(request.resource.data) : repeats(id);
    }

    match /foodReadings/{id} {
      function isMinutes(value) {
        return value is int && value >= 0 && value <= 720;
      }
      function validCooling(terms) {
        return terms.size() == 5 && isDegrees(terms.fromC) && isDegrees(terms.firstC)
          && isMinutes(terms.firstMinutes) && isMinutes(terms.finalMinutes) && isMinutes(terms.elapsedMinutes);
      }
      // No verdict is among the fields, so only the server can store one.
      function valid(reading) {
        let store = stored('stores', reading.storeId);
        return authored(id, reading, store, reading.userId, reading.at, ['userId', 'logId', 'food', 'kind', 'limitC',
            'cooling', 'enteredValue', 'enteredUnit', 'note', 'correctsId', 'at'])
          && takesLogs(store) && isId(reading.logId) && isText(reading.food, 80) && isDegrees(reading.limitC)
          && reading.enteredUnit in ['C', 'F'] && isNote(reading.note)
          && (reading.kind == 'cooling' ? validCooling(reading.cooling)
            : reading.kind in ['poultry', 'groundMeat', 'wholeCuts', 'reheating', 'receiving']
              && reading.cooling == null && (reading.logId == id || reading.correctsId == reading.logId))
          && (reading.enteredValue == null
            ? reading.kind == 'cooling' && reading.logId != id && reading.note != null
            : isDegrees(reading.enteredValue))
          && (reading.correctsId == null
            || (isId(reading.correctsId) && reading.logId != id && reading.note != null));
      }
      allow read: if readsStore();
      allow create, update: if resource == null ? valid(request.resource.data) : repeats(id);
    }

    match /inspections/{id} {
      // No score is among the fields, so only the server can store one.
      function valid(inspection) {
        let store = stored('stores', inspection.storeId);
        return authored(id, inspection, store, inspection.inspectorId, inspection.startedAt, ['inspectorId',
            'templateVersionId', 'status', 'startedAt', 'submittedAt', 'draft', 'itemIds'])
          && takesLogs(store) && isId(inspection.templateVersionId) && inspection.itemIds is list
          && (inspection.status == 'draft'
            ? inspection.submittedAt == null && inspection.itemIds.size() == 0
              && inspection.draft is map && inspection.draft.size() <= 1000
            : inspection.status == 'submitted' && isInstant(inspection.submittedAt) && inspection.draft == null
              && inspection.itemIds.size() > 0 && inspection.itemIds.size() <= 1000
              // Without its template it could never be scored.
              && stored('templateVersions', inspection.templateVersionId).orgId == inspection.orgId);
      }
      allow read: if readsStore();
      allow create: if valid(request.resource.data);
      allow update: if repeats(id) || (resource.data.status == 'draft' && valid(request.resource.data)
        && changesOnly(['status', 'submittedAt', 'draft', 'itemIds', 'date', 'deviceAt']));
      // A draft may be discarded before it ever arrived. The id is the caller's own, so this reveals nothing.
      allow delete: if ownsId(id) && inOrg(me().orgId) && (resource == null || resource.data.status == 'draft');
    }

    match /inspectionAnswers/{id} {
      // Only in the batch that submits its inspection.
      function withItsSubmit(answer) {
        let path = /databases/$(database)/documents/inspections/$(answer.inspectionId);
        let inspection = getAfter(path).data;
        return inspection.status == 'submitted' && inspection.inspectorId == answer.userId
          && inspection.orgId == answer.orgId && inspection.storeId == answer.storeId
          && answer.templateItemId in inspection.itemIds
          && (!exists(path) || get(path).data.status == 'draft');
      }
      function valid(answer) {
        return ownsId(id) && answer.id == id && id == answer.inspectionId + '_' + answer.templateItemId
          && answer.userId == request.auth.uid && withItsSubmit(answer)
          && answer.keys().toSet() == ['id', 'orgId', 'storeId', 'date', 'deviceAt', 'userId', 'inspectionId',
            'templateItemId', 'result', 'note'].toSet()
          && isDate(answer.date) && isInstant(answer.deviceAt)
          && answer.result in ['pass', 'fail', 'na'] && isNote(answer.note);
      }
      allow read: if readsStore();
      // The inspection's own rule, in the same batch, checks the caller's store and plan.
      allow create, update: if resource == null ? valid(request.resource.data) : repeats(id);
    }

    match /actionEvents/{id} {
      function validTerms(terms) {
        return terms.keys().hasOnly(['title', 'assigneeId', 'dueAt'])
          && isText(terms.get('title', 'kept'), 240) && isId(terms.get('assigneeId', 'kept'))
          && isInstant(terms.get('dueAt', 0));
      }
      // A flagged reading is raised by the server alone.
      function validRaise(event) {
        let source = event.source;
        return event.terms.size() == 3 && event.reopenId == null
          && source.keys().toSet() == ['sourceType', 'sourceId', 'inspectionId', 'subjectId', 'critical'].toSet()
          && source.critical is bool
          && (source.sourceType == 'manual'
            ? source.sourceId == null && source.inspectionId == null && source.subjectId == null
            : source.sourceType == 'answer' && source.sourceId == source.inspectionId + '_' + source.subjectId)
          && event.actionId == [event.orgId, event.storeId, source.sourceType,
            source.sourceType == 'manual' ? id : source.sourceId].join('_');
      }
      // An event never claims more authority than its author has.
      function valid(event) {
        let store = stored('stores', event.storeId);
        return authored(id, event, store, event.userId, event.at, ['userId', 'role', 'actionId', 'type', 'reopenId',
            'terms', 'source', 'note', 'at'])
          && (event.role in ['inspector', me().role] || (event.role == 'manager' && me().role == 'admin'))
          && isId(event.actionId) && isActionOf(event, event.actionId)
          && (event.reopenId == null || isId(event.reopenId))
          && isNote(event.note) && validTerms(event.terms)
          && (event.type == 'raised' ? validRaise(event) : event.source == null)
          && (event.type in ['raised', 'edited'] || event.terms.size() == 0)
          && (event.type in ['raised', 'acknowledged']
            || (event.type == 'done' && event.note != null)
            || (event.type in ['edited', 'verified', 'reopened'] && event.role != 'inspector'));
      }
      allow read: if readsStore();
      allow create, update: if resource == null ? valid(request.resource.data) : repeats(id);
    }

    match /checklistTicks/{id} {
      function valid(tick) {
        let store = stored('stores', tick.storeId);
        return authored(id, tick, store, tick.userId, tick.at, ['userId', 'kind', 'lineId', 'done', 'at'])
          && takesLogs(store) && tick.kind in ['opening', 'closing'] && isId(tick.lineId) && tick.done is bool;
      }
      allow read: if readsStore();
      allow create, update: if resource == null ? valid(request.resource.data) : repeats(id);
    }

    match /timerSessions/{id} {
      function isSeconds(value) {
        return value is int && value >= 1 && value <= 3600;
      }
      function valid(timing) {
        let store = stored('stores', timing.storeId);
        return authored(id, timing, store, timing.userId, timing.startedAt, ['userId', 'inspectionId', 'lane',
            'startedAt', 'endedAt', 'seconds', 'targetSeconds', 'overTarget', 'estimated', 'note'])
          && takesLogs(store) && timing.lane in ['drive_thru', 'window', 'kitchen']
          && (timing.inspectionId == null || (isId(timing.inspectionId) && ownsId(timing.inspectionId)))
          && isInstant(timing.endedAt) && isSeconds(timing.seconds) && isSeconds(timing.targetSeconds)
          && timing.overTarget == (timing.seconds > timing.targetSeconds)
          && timing.estimated is bool && isNote(timing.note);
      }
      allow read: if readsStore();
      allow create, update: if resource == null ? valid(request.resource.data) : repeats(id);
    }

    match /photos/{id} {
      // A checklist is shared by its store, where a reading has one author.
      function isOnChecklist(photo) {
        return photo.ownerType == 'log' && photo.ownerId.split('_')[0:2] == [photo.orgId, photo.storeId];
      }
      function valid(photo) {
        let store = stored('stores', photo.storeId);
        return authored(id, photo, store, photo.userId, photo.takenAt, ['userId', 'ownerType', 'ownerId',
            'inspectionId', 'storageKey', 'uploadState', 'preview', 'takenAt'])
          && photo.ownerType in ['answer', 'action', 'log'] && isId(photo.ownerId)
          && (photo.ownerType == 'action' ? isActionOf(photo, photo.ownerId)
            : ownsId(photo.ownerId) || isOnChecklist(photo))
          && (photo.ownerType == 'answer'
            ? isId(photo.inspectionId) && ownsId(photo.inspectionId)
            : photo.inspectionId == null)
          && isText(photo.preview, 20000)
          && (photo.uploadState == 'uploaded'
            ? isText(photo.storageKey, 1000)
            : photo.uploadState in ['pending', 'failed'] && photo.storageKey == null);
      }
      allow read: if readsStore();
      allow create: if valid(request.resource.data);
      // A fast clock sends its own time again after the server has pulled that back.
      allow update: if repeats(id) || (resource.data.uploadState != 'uploaded' && valid(request.resource.data)
        && changesOnly(['storageKey', 'uploadState', 'deviceAt']
          .concat(request.resource.data.takenAt > resource.data.takenAt
            && request.resource.data.date >= resource.data.date ? ['takenAt', 'date'] : [])));
    }
  }
}
