#define VERBOSE
#region Output
#if VERBOSE && !QUIET
Console.WriteLine("verbose");
#elif OTHER
this is not code
#else
Console.WriteLine("quiet");
#endif
#endregion
#pragma warning disable
int @class = 1, été = 2; /* a block
comment */ Console.WriteLine(@class + été); // a line comment
