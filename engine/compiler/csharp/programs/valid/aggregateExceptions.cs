var errors = new List<Exception> { new OperationCanceledException(), new Exception("second") };
try { throw new AggregateException(errors); }
catch (AggregateException error) { Console.WriteLine($"{error.Message} {error.InnerExceptions.Count} {error.InnerException.Message}"); }
Console.WriteLine(new AggregateException("Failed.", errors[1]).Message);
