rules_version = '2';

// Written by `npm run rules` from dev/rules/template.rules and src/records. Edit those.
// Whatever is not allowed below is refused: deletes, unknown collections, and every write to
// members, roles, join codes and the deletion mark, which belong to the Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      allow get: if request.auth.uid == userId;
    }

    match /deletedRanches/{ranchId} {
      allow get: if true;
    }

    match /ranches/{ranchId} {
      // A sign-in token outlives its revocation by up to an hour, so it is never trusted alone.
      function role() {
        let member = get(/databases/$(database)/documents/ranches/$(ranchId)/members/$(request.auth.uid)).data;
        let ranch = get(/databases/$(database)/documents/ranches/$(ranchId)).data;
        return 'leftAt' in member || ranch.deletionRequestedAt != null ? 'none' : member.role;
      }

      function isMember() {
        return role() in ['owner', 'hand'];
      }

      allow get: if isMember();
      allow update: if role() == 'owner' && isSettingsChange(resource.data, request.resource.data);

      match /members/{userId} {
        allow read: if isMember();
      }

      match /private/invite {
        allow get: if role() == 'owner';
      }

      // A phone learns the server's time by writing this and reading it back.
      match /clocks/{userId} {
        allow get: if request.auth.uid == userId && isMember();
        allow create, update: if request.auth.uid == userId && isMember()
          && request.resource.data == {'syncedAt': request.time};
      }

      match /animals/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && fitsAnimals(request.resource.data);
      }

      match /groups/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && fitsGroups(request.resource.data);
      }

      match /merges/{name} {
        allow read: if isMember();
        allow create, update: if role() == 'owner' && ownerMayWrite(name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsMerges(request.resource.data));
      }

      match /products/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsProducts(request.resource.data));
      }

      match /workings/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && fitsWorkings(request.resource.data);
      }

      match /events/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsEvents(request.resource.data));
      }

      match /weights/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsWeights(request.resource.data));
      }

      match /photos/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsPhotos(request.resource.data));
      }

      match /transactions/{name} {
        allow read: if role() == 'owner';
        allow create, update: if role() == 'owner' && ownerMayWrite(name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsTransactions(request.resource.data));
      }

      match /expenses/{name} {
        allow read: if role() == 'owner';
        allow create, update: if role() == 'owner' && ownerMayWrite(name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsExpenses(request.resource.data));
      }

      match /fields/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && fitsFields(request.resource.data);
      }

      match /rotations/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsRotations(request.resource.data));
      }

      match /fieldActivities/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsFieldActivities(request.resource.data));
      }

      match /equipment/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && fitsEquipment(request.resource.data);
      }

      match /meterReadings/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsMeterReadings(request.resource.data));
      }

      match /maintenance/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsMaintenance(request.resource.data));
      }

      match /schedules/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsSchedules(request.resource.data));
      }

      match /rainReadings/{name} {
        allow read: if isMember();
        allow create, update: if crewMayWrite(role(), name, request.resource.data)
          && (request.resource.data.deleted ? contentFields(request.resource.data) == [] : fitsRainReadings(request.resource.data));
      }
    }

    function isSettingsChange(before, d) {
      return d.diff(before).affectedKeys().hasOnly(['name', 'units', 'currency', 'updatedAt'])
        && isTime(d.updatedAt) && d.updatedAt >= before.updatedAt
        && hasSettings(d)
        && minorUnit(d.currency) == minorUnit(before.currency);
    }

    // Only its author writes a document. An equal time is let through, so that a replay is harmless.
    function isOwnWork(d) {
      return d.createdBy == request.auth.uid
        && (resource == null || resource.data.createdBy == d.createdBy && d.updatedAt >= resource.data.updatedAt)
        && d.syncedAt == request.time
        && isId(d.id) && isTime(d.createdAt) && isTime(d.updatedAt) && d.deleted is bool;
    }

    function isOriginal(name, d) {
      return name == d.id && !('corrects' in d);
    }

    function ownerMayWrite(name, d) {
      return isOwnWork(d) && (isOriginal(name, d) || name == correctionName(d.id) && isTime(d.corrects));
    }

    function crewMayWrite(role, name, d) {
      return role == 'owner'
        ? ownerMayWrite(name, d)
        : role == 'hand' && isOwnWork(d) && isOriginal(name, d) && d.get('status', '') != 'sold';
    }

    function stampFields() {
      return ['id', 'createdBy', 'createdAt', 'updatedAt', 'deleted', 'corrects', 'syncedAt'];
    }

    function contentFields(d) {
      return d.keys().removeAll(stampFields());
    }

    function isTime(value) {
      return value is int && value >= 0 && value <= 9007199254740991;
    }

    // Counts characters as the app does: an accented letter or an emoji is one.
    function length(text) {
      return text.replace('[^ -~]', '.').size();
    }

    // Rules have no loops, so a list of text is checked as one line.
    function allMatch(list, pattern) {
      let line = list.join(' ');
      return list == [] || line.split(' ') == list && (line + ' ').matches('((' + pattern + ') )+');
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,64}');
    }

    function correctionName(id) {
      return id + '~correction';
    }

    function minorUnit(currency) {
      return {'USD': 2, 'CAD': 2, 'AUD': 2, 'NZD': 2, 'EUR': 2, 'GBP': 2, 'ARS': 2, 'BWP': 2, 'BRL': 2, 'CLP': 0, 'CNY': 2, 'COP': 2, 'DKK': 2, 'INR': 2, 'JPY': 0, 'KES': 2, 'KWD': 3, 'MXN': 2, 'NAD': 2, 'NGN': 2, 'NOK': 2, 'PYG': 0, 'PLN': 2, 'ZAR': 2, 'KRW': 0, 'SEK': 2, 'CHF': 2, 'TZS': 2, 'UGX': 0, 'UYU': 2}[currency];
    }

    function hasSettings(d) {
      return d.name.matches('(?s).{1,80}')
        && d.units.matches('imperial|metric')
        && d.currency.matches('USD|CAD|AUD|NZD|EUR|GBP|ARS|BWP|BRL|CLP|CNY|COP|DKK|INR|JPY|KES|KWD|MXN|NAD|NGN|NOK|PYG|PLN|ZAR|KRW|SEK|CHF|TZS|UGX|UYU');
    }

    function fitsAnimals(d) {
      return contentFields(d).hasOnly(['species', 'origin', 'tag', 'name', 'externalId', 'sex', 'breed', 'color', 'birthDate', 'birthAccuracy', 'arrivalDate', 'damId', 'sireId', 'groupId', 'status', 'batchId', 'notes'])
        && d.species.matches('cattle|sheep|goat|horse|pig|other')
        && d.origin.matches('born|purchased')
        && ('tag' in d ? d.tag.matches('(?s).{1,20}') : true)
        && ('name' in d ? d.name.matches('(?s).{1,80}') : true)
        && ('externalId' in d ? d.externalId.matches('(?s).{1,80}') : true)
        && ('sex' in d ? d.sex.matches('female|heifer|male|steer') : true)
        && ('breed' in d ? d.breed.matches('(?s).{1,80}') : true)
        && ('color' in d ? d.color.matches('(?s).{1,80}') : true)
        && ('birthDate' in d ? d.birthDate.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])') : true)
        && ('birthAccuracy' in d ? d.birthAccuracy.matches('estimated|year') : true)
        && ('arrivalDate' in d ? d.arrivalDate.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])') : true)
        && ('damId' in d ? d.damId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('sireId' in d ? d.sireId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('groupId' in d ? d.groupId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('status' in d ? d.status.matches('sold|dead|culled|missing|reference') : true)
        && ('batchId' in d ? d.batchId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('notes' in d ? d.notes.size() >= 1 && length(d.notes) <= 4000 : true);
    }

    function fitsGroups(d) {
      return contentFields(d).hasOnly(['name', 'retired', 'batchId'])
        && d.name.matches('(?s).{1,80}')
        && ('retired' in d ? d.retired is bool : true)
        && ('batchId' in d ? d.batchId.matches('[A-Za-z0-9-]{1,64}') : true);
    }

    function fitsMerges(d) {
      return contentFields(d).hasOnly(['animalId', 'intoId', 'date'])
        && d.animalId.matches('[A-Za-z0-9-]{1,64}')
        && d.intoId.matches('[A-Za-z0-9-]{1,64}')
        && d.date.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])');
    }

    function fitsProducts(d) {
      return contentFields(d).hasOnly(['name', 'use', 'dose', 'doseUnit', 'route', 'withdrawalDays', 'doseCount', 'repeatDays', 'dosePerKg', 'unitPrice', 'retired', 'notes'])
        && d.name.matches('(?s).{1,80}')
        && d.use.matches('vaccination|treatment')
        && ('dose' in d ? d.dose is number && d.dose > 0 && d.dose <= 1000000000 : true)
        && ('doseUnit' in d ? d.doseUnit.matches('(?s).{1,80}') : true)
        && ('route' in d ? d.route.matches('sq|im|iv|oral|nasal|pourOn|other') : true)
        && ('withdrawalDays' in d ? d.withdrawalDays is int && d.withdrawalDays >= 0 && d.withdrawalDays <= 1000 : true)
        && ('doseCount' in d ? d.doseCount is int && d.doseCount >= 1 && d.doseCount <= 60 : true)
        && ('repeatDays' in d ? d.repeatDays is int && d.repeatDays >= 1 && d.repeatDays <= 1000 : true)
        && ('dosePerKg' in d ? d.dosePerKg is number && d.dosePerKg > 0 && d.dosePerKg <= 2000 : true)
        && ('unitPrice' in d ? d.unitPrice is number && d.unitPrice >= 0 && d.unitPrice <= 10000000000000 : true)
        && ('retired' in d ? d.retired is bool : true)
        && ('notes' in d ? d.notes.size() >= 1 && length(d.notes) <= 4000 : true);
    }

    function fitsWorkings(d) {
      return contentFields(d).hasOnly(['name', 'date', 'weigh', 'pregCheck', 'products', 'tasks', 'groupId', 'finished', 'amends', 'revision'])
        && d.name.matches('(?s).{1,80}')
        && d.date.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
        && d.weigh is bool
        && d.pregCheck is bool
        && d.products is list && d.products.size() <= 12 && (d.products == [] || d.products[0].keys().hasOnly(['productId', 'lot', 'lotExpiry']) && d.products[0].productId.matches('[A-Za-z0-9-]{1,64}') && ('lot' in d.products[0] ? d.products[0].lot.matches('(?s).{1,80}') : true) && ('lotExpiry' in d.products[0] ? d.products[0].lotExpiry.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])') : true) && d.products[d.products.size() - 1].keys().hasOnly(['productId', 'lot', 'lotExpiry']) && d.products[d.products.size() - 1].productId.matches('[A-Za-z0-9-]{1,64}') && ('lot' in d.products[d.products.size() - 1] ? d.products[d.products.size() - 1].lot.matches('(?s).{1,80}') : true) && ('lotExpiry' in d.products[d.products.size() - 1] ? d.products[d.products.size() - 1].lotExpiry.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])') : true))
        && d.tasks is list && d.tasks.size() <= 4 && (d.tasks == [] || d.tasks[0].keys().hasOnly(['type', 'subject', 'site', 'method']) && d.tasks[0].type.matches('branding|castration|weaning|other') && ('subject' in d.tasks[0] ? d.tasks[0].subject.matches('(?s).{1,80}') : true) && ('site' in d.tasks[0] ? d.tasks[0].site.matches('(?s).{1,80}') : true) && ('method' in d.tasks[0] ? d.tasks[0].method.matches('(?s).{1,80}') : true) && d.tasks[d.tasks.size() - 1].keys().hasOnly(['type', 'subject', 'site', 'method']) && d.tasks[d.tasks.size() - 1].type.matches('branding|castration|weaning|other') && ('subject' in d.tasks[d.tasks.size() - 1] ? d.tasks[d.tasks.size() - 1].subject.matches('(?s).{1,80}') : true) && ('site' in d.tasks[d.tasks.size() - 1] ? d.tasks[d.tasks.size() - 1].site.matches('(?s).{1,80}') : true) && ('method' in d.tasks[d.tasks.size() - 1] ? d.tasks[d.tasks.size() - 1].method.matches('(?s).{1,80}') : true))
        && ('groupId' in d ? d.groupId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('finished' in d ? d.finished is bool : true)
        && ('amends' in d ? d.amends.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('revision' in d ? d.revision is int && d.revision >= 1 && d.revision <= 100000 : true);
    }

    function fitsEvents(d) {
      return contentFields(d).hasOnly(['animalId', 'type', 'date', 'notes', 'cost', 'dueDate', 'completes', 'batchId', 'workingId', 'product', 'productId', 'dose', 'doseUnit', 'route', 'withdrawalDays', 'doseCount', 'repeatDays', 'doseNumber', 'estimateKg', 'site', 'lot', 'lotExpiry', 'givenBy', 'temperatureC', 'subject', 'method', 'result', 'daysBred', 'sireId', 'ease', 'calfSex', 'status', 'reason', 'transactionId', 'toCull', 'tag', 'externalId', 'groupId', 'fosterDamId'])
        && d.animalId.matches('[A-Za-z0-9-]{1,64}')
        && d.type.matches('birth|vaccination|treatment|pregCheck|breeding|bullIn|bullOut|branding|other|note|dismissal|statusChange|retag|move|cullMark|graft|weaning|castration|calfLoss')
        && d.date.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
        && ('notes' in d ? d.notes.size() >= 1 && length(d.notes) <= 4000 : true)
        && ('cost' in d ? d.cost is int && d.cost >= 0 && d.cost <= 10000000000000 : true)
        && ('dueDate' in d ? d.dueDate.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])') : true)
        && ('completes' in d ? d.completes.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('batchId' in d ? d.batchId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('workingId' in d ? d.workingId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('product' in d ? d.product.matches('(?s).{1,80}') : true)
        && ('productId' in d ? d.productId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('dose' in d ? d.dose is number && d.dose > 0 && d.dose <= 1000000000 : true)
        && ('doseUnit' in d ? d.doseUnit.matches('(?s).{1,80}') : true)
        && ('route' in d ? d.route.matches('sq|im|iv|oral|nasal|pourOn|other') : true)
        && ('withdrawalDays' in d ? d.withdrawalDays is int && d.withdrawalDays >= 0 && d.withdrawalDays <= 1000 : true)
        && ('doseCount' in d ? d.doseCount is int && d.doseCount >= 1 && d.doseCount <= 60 : true)
        && ('repeatDays' in d ? d.repeatDays is int && d.repeatDays >= 1 && d.repeatDays <= 1000 : true)
        && ('doseNumber' in d ? d.doseNumber is int && d.doseNumber >= 1 && d.doseNumber <= 60 : true)
        && ('estimateKg' in d ? d.estimateKg is number && d.estimateKg > 0 && d.estimateKg <= 2000 : true)
        && ('site' in d ? d.site.matches('(?s).{1,80}') : true)
        && ('lot' in d ? d.lot.matches('(?s).{1,80}') : true)
        && ('lotExpiry' in d ? d.lotExpiry.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])') : true)
        && ('givenBy' in d ? d.givenBy.matches('(?s).{1,80}') : true)
        && ('temperatureC' in d ? d.temperatureC is number && d.temperatureC >= 25 && d.temperatureC <= 46 : true)
        && ('subject' in d ? d.subject.matches('(?s).{1,80}') : true)
        && ('method' in d ? d.method.matches('(?s).{1,80}') : true)
        && ('result' in d ? d.result.matches('open|bred|stillborn|abortion') : true)
        && ('daysBred' in d ? d.daysBred is int && d.daysBred >= 1 && d.daysBred <= 400 : true)
        && ('sireId' in d ? d.sireId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('ease' in d ? d.ease is int && d.ease >= 1 && d.ease <= 5 : true)
        && ('calfSex' in d ? d.calfSex.matches('female|heifer|male|steer') : true)
        && ('status' in d ? d.status.matches('active|sold|dead|culled|missing') : true)
        && ('reason' in d ? d.reason.matches('(?s).{1,80}') : true)
        && ('transactionId' in d ? d.transactionId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('toCull' in d ? d.toCull is bool : true)
        && ('tag' in d ? d.tag.matches('(?s).{1,20}') : true)
        && ('externalId' in d ? d.externalId.matches('(?s).{1,80}') : true)
        && ('groupId' in d ? d.groupId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('fosterDamId' in d ? d.fosterDamId.matches('[A-Za-z0-9-]{1,64}') : true);
    }

    function fitsWeights(d) {
      return contentFields(d).hasOnly(['animalId', 'date', 'weightKg', 'method', 'occasion', 'batchId', 'workingId', 'transactionId'])
        && d.animalId.matches('[A-Za-z0-9-]{1,64}')
        && d.date.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
        && d.weightKg is number && d.weightKg > 0 && d.weightKg <= 2000
        && d.method.matches('scale|estimate')
        && ('occasion' in d ? d.occasion.matches('birth|weaning') : true)
        && ('batchId' in d ? d.batchId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('workingId' in d ? d.workingId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('transactionId' in d ? d.transactionId.matches('[A-Za-z0-9-]{1,64}') : true);
    }

    function fitsPhotos(d) {
      return contentFields(d).hasOnly(['animalId', 'takenAt', 'storageKey'])
        && d.animalId.matches('[A-Za-z0-9-]{1,64}')
        && d.takenAt is int && d.takenAt >= 0 && d.takenAt <= 9007199254740991
        && ('storageKey' in d ? d.storageKey.matches('(?s).{1,500}') : true);
    }

    function fitsTransactions(d) {
      return contentFields(d).hasOnly(['kind', 'date', 'head', 'amount', 'animalIds', 'priceBasis', 'price', 'counterparty', 'totalWeightKg', 'shrinkPercent', 'deductions', 'holdReason', 'heldIds', 'notes'])
        && d.kind.matches('purchase|sale')
        && d.date.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
        && d.head is int && d.head >= 1 && d.head <= 100000
        && d.amount is int && d.amount >= 0 && d.amount <= 10000000000000
        && d.animalIds is list && d.animalIds.size() <= 500 && allMatch(d.animalIds, '[A-Za-z0-9-]{1,64}')
        && d.priceBasis.matches('head|lb|cwt|kg|total')
        && d.price is number && d.price >= 0 && d.price <= 10000000000000
        && ('counterparty' in d ? d.counterparty.matches('(?s).{1,80}') : true)
        && ('totalWeightKg' in d ? d.totalWeightKg is number && d.totalWeightKg > 0 && d.totalWeightKg <= 1000000000 : true)
        && ('shrinkPercent' in d ? d.shrinkPercent is number && d.shrinkPercent >= 0 && d.shrinkPercent <= 50 : true)
        && ('deductions' in d ? d.deductions is int && d.deductions >= 0 && d.deductions <= 10000000000000 : true)
        && ('holdReason' in d ? d.holdReason.size() >= 1 && length(d.holdReason) <= 4000 : true)
        && ('heldIds' in d ? d.heldIds is list && d.heldIds.size() <= 500 && allMatch(d.heldIds, '[A-Za-z0-9-]{1,64}') : true)
        && ('notes' in d ? d.notes.size() >= 1 && length(d.notes) <= 4000 : true);
    }

    function fitsExpenses(d) {
      return contentFields(d).hasOnly(['category', 'date', 'amount', 'animalId', 'groupId', 'equipmentId', 'notes'])
        && d.category.matches('labor|feed|vet|fuel|equipment|other')
        && d.date.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
        && d.amount is int && d.amount >= 0 && d.amount <= 10000000000000
        && ('animalId' in d ? d.animalId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('groupId' in d ? d.groupId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('equipmentId' in d ? d.equipmentId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('notes' in d ? d.notes.size() >= 1 && length(d.notes) <= 4000 : true);
    }

    function fitsFields(d) {
      return contentFields(d).hasOnly(['name', 'areaHa', 'polygon', 'notes'])
        && d.name.matches('(?s).{1,80}')
        && d.areaHa is number && d.areaHa > 0 && d.areaHa <= 1000000000
        && ('polygon' in d ? d.polygon is list && d.polygon.size() >= 3 && d.polygon.size() <= 500 && (d.polygon == [] || d.polygon[0].keys().hasOnly(['lat', 'lng']) && d.polygon[0].lat is number && d.polygon[0].lat >= -90 && d.polygon[0].lat <= 90 && d.polygon[0].lng is number && d.polygon[0].lng >= -180 && d.polygon[0].lng <= 180 && d.polygon[d.polygon.size() - 1].keys().hasOnly(['lat', 'lng']) && d.polygon[d.polygon.size() - 1].lat is number && d.polygon[d.polygon.size() - 1].lat >= -90 && d.polygon[d.polygon.size() - 1].lat <= 90 && d.polygon[d.polygon.size() - 1].lng is number && d.polygon[d.polygon.size() - 1].lng >= -180 && d.polygon[d.polygon.size() - 1].lng <= 180) : true)
        && ('notes' in d ? d.notes.size() >= 1 && length(d.notes) <= 4000 : true);
    }

    function fitsRotations(d) {
      return contentFields(d).hasOnly(['groupId', 'date', 'headCount', 'fieldId'])
        && d.groupId.matches('[A-Za-z0-9-]{1,64}')
        && d.date.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
        && d.headCount is int && d.headCount >= 0 && d.headCount <= 1000000
        && ('fieldId' in d ? d.fieldId.matches('[A-Za-z0-9-]{1,64}') : true);
    }

    function fitsFieldActivities(d) {
      return contentFields(d).hasOnly(['fieldId', 'type', 'date', 'product', 'rate', 'rateUnit', 'amount', 'cost', 'notes'])
        && d.fieldId.matches('[A-Za-z0-9-]{1,64}')
        && d.type.matches('spray|seeding|irrigation|fertilizer')
        && d.date.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
        && ('product' in d ? d.product.matches('(?s).{1,80}') : true)
        && ('rate' in d ? d.rate is number && d.rate > 0 && d.rate <= 1000000000 : true)
        && ('rateUnit' in d ? d.rateUnit.matches('(?s).{1,80}') : true)
        && ('amount' in d ? d.amount is number && d.amount > 0 && d.amount <= 1000000000 : true)
        && ('cost' in d ? d.cost is int && d.cost >= 0 && d.cost <= 10000000000000 : true)
        && ('notes' in d ? d.notes.size() >= 1 && length(d.notes) <= 4000 : true);
    }

    function fitsEquipment(d) {
      return contentFields(d).hasOnly(['name', 'meterUnit', 'type', 'make', 'model', 'year', 'serial', 'meter', 'retired', 'notes'])
        && d.name.matches('(?s).{1,80}')
        && d.meterUnit.matches('hours|miles|km')
        && ('type' in d ? d.type.matches('(?s).{1,80}') : true)
        && ('make' in d ? d.make.matches('(?s).{1,80}') : true)
        && ('model' in d ? d.model.matches('(?s).{1,80}') : true)
        && ('year' in d ? d.year is int && d.year >= 1900 && d.year <= 2199 : true)
        && ('serial' in d ? d.serial.matches('(?s).{1,80}') : true)
        && ('meter' in d ? d.meter is number && d.meter >= 0 && d.meter <= 100000000 : true)
        && ('retired' in d ? d.retired is bool : true)
        && ('notes' in d ? d.notes.size() >= 1 && length(d.notes) <= 4000 : true);
    }

    function fitsMeterReadings(d) {
      return contentFields(d).hasOnly(['equipmentId', 'date', 'meterReading'])
        && d.equipmentId.matches('[A-Za-z0-9-]{1,64}')
        && d.date.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
        && d.meterReading is number && d.meterReading >= 0 && d.meterReading <= 100000000;
    }

    function fitsMaintenance(d) {
      return contentFields(d).hasOnly(['equipmentId', 'type', 'date', 'scheduleId', 'meterReading', 'cost', 'notes'])
        && d.equipmentId.matches('[A-Za-z0-9-]{1,64}')
        && d.type.matches('oilChange|service|repair|inspection|other')
        && d.date.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
        && ('scheduleId' in d ? d.scheduleId.matches('[A-Za-z0-9-]{1,64}') : true)
        && ('meterReading' in d ? d.meterReading is number && d.meterReading >= 0 && d.meterReading <= 100000000 : true)
        && ('cost' in d ? d.cost is int && d.cost >= 0 && d.cost <= 10000000000000 : true)
        && ('notes' in d ? d.notes.size() >= 1 && length(d.notes) <= 4000 : true);
    }

    function fitsSchedules(d) {
      return contentFields(d).hasOnly(['equipmentId', 'task', 'lastDoneDate', 'intervalDays', 'intervalMeter', 'lastDoneMeter'])
        && d.equipmentId.matches('[A-Za-z0-9-]{1,64}')
        && d.task.matches('(?s).{1,80}')
        && d.lastDoneDate.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
        && ('intervalDays' in d ? d.intervalDays is int && d.intervalDays >= 1 && d.intervalDays <= 36500 : true)
        && ('intervalMeter' in d ? d.intervalMeter is number && d.intervalMeter > 0 && d.intervalMeter <= 1000000000 : true)
        && ('lastDoneMeter' in d ? d.lastDoneMeter is number && d.lastDoneMeter >= 0 && d.lastDoneMeter <= 100000000 : true);
    }

    function fitsRainReadings(d) {
      return contentFields(d).hasOnly(['location', 'date', 'amountMm', 'lat', 'lng'])
        && d.location.matches('(?s).{1,80}')
        && d.date.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
        && d.amountMm is number && d.amountMm >= 0 && d.amountMm <= 500
        && ('lat' in d ? d.lat is number && d.lat >= -90 && d.lat <= 90 : true)
        && ('lng' in d ? d.lng is number && d.lng >= -180 && d.lng <= 180 : true);
    }
  }
}
