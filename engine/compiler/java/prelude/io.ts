import { writeEach } from '../../classModel/writeRepeated';

const PRINTED_TYPES = ['int', 'long', 'float', 'double', 'char', 'boolean', 'char[]', 'Object'];

function writePrintMethods(className: string): string {
  return `public void print(String text) { write("" + text); }
  public void println() { write("\\n"); }
  public void println(String text) { writeLine("" + text); }
  ${writeEach(
    PRINTED_TYPES,
    (type) => `public void print(${type} value) { print(String.valueOf(value)); }
  public void println(${type} value) { println(String.valueOf(value)); }`,
  )}
  ${writeEach(
    ['printf', 'format'],
    (
      name,
    ) => `public ${className} ${name}(String format, Object... values) { FormatString.formatInto(this::print, format, values); finishLine(); return this; }
  public ${className} ${name}(Locale locale, String format, Object... values) { return ${name}(format, values); }`,
  )}
  private void writeLine(String text) { write(text + "\\n"); finishLine(); }`;
}

/** The methods of a writer that declare no `IOException`. */
function writeUncheckedMethods(className: string): string {
  return `public void write(int character) { super.write(character); }
  public void write(char[] characters) { super.write(characters); }
  public ${className} append(CharSequence text) { write("" + text); return this; }
  public ${className} append(char character) { write(character); return this; }`;
}

/** Standard input and output. There are no files. */
export const IO = String.raw`
package java.io;

public interface Serializable {}
public interface Closeable extends AutoCloseable { void close() throws IOException; }

public interface Flushable { void flush() throws IOException; }

public abstract class InputStream implements Closeable {
  public abstract int read() throws IOException;
  public int read(byte[] target) throws IOException { return read(target, 0, target.length); }
  public int read(byte[] target, int start, int count) throws IOException {
    int readCount = 0;
    for (int value; readCount < count && (value = read()) >= 0; readCount++) target[start + readCount] = (byte) value;
    return readCount == 0 && count > 0 ? -1 : readCount;
  }
  public byte[] readAllBytes() throws IOException {
    ByteArrayOutputStream bytes = new ByteArrayOutputStream();
    for (int value = read(); value >= 0; value = read()) bytes.write(value);
    return bytes.toByteArray();
  }
  public void close() throws IOException {}
  Reader createReader(Charset charset) { return new StringReader(new String(readAllBytes(), charset)); }
}

final class StandardInput extends InputStream {
  private ByteArrayInputStream pending = new ByteArrayInputStream(new byte[0]);
  public int read() {
    if (pending.available() > 0) return pending.read();
    int character = Native.readInputCharacter();
    if (character < 128) return character;
    pending = new ByteArrayInputStream(("" + (char) character + (Character.isHighSurrogate((char) character) ? (char) Native.readInputCharacter() : "")).getBytes());
    return pending.read();
  }
  Reader createReader(Charset charset) { return new Reader() { public int read() { return Native.readInputCharacter(); } }; }
}

public class ByteArrayInputStream extends InputStream {
  private final byte[] bytes;
  private int index;
  public ByteArrayInputStream(byte[] bytes) { this.bytes = bytes; }
  public int available() { return bytes.length - index; }
  public int read() { return index < bytes.length ? bytes[index++] & 0xff : -1; }
}

public class BufferedInputStream extends InputStream {
  private final InputStream source;
  public BufferedInputStream(InputStream source) { this.source = source; }
  public BufferedInputStream(InputStream source, int bufferLength) { this(source); }
  public int read() throws IOException { return source.read(); }
  Reader createReader(Charset charset) { return source.createReader(charset); }
}

public class DataInputStream extends BufferedInputStream {
  private final BufferedReader lines = new BufferedReader(new Reader() { public int read() { return DataInputStream.this.read(); } });
  public DataInputStream(InputStream source) { super(source); }
  public String readLine() throws IOException { return lines.readLine(); }
}

public abstract class OutputStream implements Closeable, Flushable {
  public abstract void write(int value) throws IOException;
  public void write(byte[] bytes) throws IOException { write(bytes, 0, bytes.length); }
  public void write(byte[] bytes, int start, int count) throws IOException { for (int index = start; index < start + count; index++) write(bytes[index]); }
  public void flush() throws IOException {}
  public void close() throws IOException {}
  void writeText(String text) { write(text.getBytes()); }
}

// A stream that ends in the console, which takes text.
abstract class TextOutputStream extends OutputStream {
  public void write(int value) {
    if ((value & 0x80) != 0) Native.throwFault("unsupported", "writing one byte outside ASCII");
    writeText("" + (char) (value & 0xff));
  }
  public void write(byte[] bytes, int start, int count) { writeText(new String(bytes, start, count)); }
}

final class StandardOutput extends TextOutputStream {
  private final boolean isError;
  StandardOutput(boolean isError) { this.isError = isError; }
  void writeText(String text) { if (isError) Native.writeError(text); else Native.writeOutput(text); }
}

public class ByteArrayOutputStream extends OutputStream {
  private byte[] bytes = new byte[32];
  private int size;
  public ByteArrayOutputStream() {}
  public ByteArrayOutputStream(int capacity) {}
  public void write(int value) { if (size == bytes.length) bytes = Arrays.copyOf(bytes, 2 * size); bytes[size++] = (byte) value; }
  public void write(byte[] values, int start, int count) { super.write(values, start, count); }
  public void writeBytes(byte[] values) { write(values); }
  public int size() { return size; }
  public void reset() { size = 0; }
  public byte[] toByteArray() { return Arrays.copyOf(bytes, size); }
  public String toString() { return new String(toByteArray()); }
  public String toString(Charset charset) { return new String(toByteArray(), charset); }
}

public class BufferedOutputStream extends TextOutputStream {
  private final OutputStreamWriter buffer;
  public BufferedOutputStream(OutputStream target) { buffer = new OutputStreamWriter(target); }
  void writeText(String text) { buffer.write(text); }
  public void flush() { buffer.flush(); }
  public void close() { buffer.close(); }
}

public class PrintStream extends TextOutputStream implements Appendable {
  private final OutputStream target;
  private final boolean flushesLines;
  private boolean isClosed;
  public PrintStream(OutputStream target) { this(target, false); }
  public PrintStream(OutputStream target, boolean flushesLines) { this.target = target; this.flushesLines = flushesLines; }
  public PrintStream(OutputStream target, boolean flushesLines, Charset charset) { this(OutputStreamWriter.requireUtf8(target, charset), flushesLines); }
  public PrintStream(OutputStream target, boolean flushesLines, String charsetName) throws UnsupportedEncodingException { this(target, flushesLines, Charset.forName(charsetName)); }
  void writeText(String text) { if (!isClosed) target.writeText(text); if (flushesLines) flush(); }
  private void write(String text) { writeText(text); }
  private void finishLine() {}
  ${writePrintMethods('PrintStream')}
  public PrintStream append(CharSequence text) { print(text); return this; }
  public PrintStream append(char character) { print(character); return this; }
  public void writeBytes(byte[] bytes) { write(bytes); }
  public void flush() { target.flush(); }
  public void close() { isClosed = true; target.close(); }
}

public abstract class Writer implements Closeable, Flushable, Appendable {
  Writer() {}
  public abstract void write(String text) throws IOException;
  public void write(int character) throws IOException { write("" + (char) character); }
  public void write(char[] characters) throws IOException { write(new String(characters)); }
  public void write(char[] characters, int start, int count) throws IOException { write(new String(characters, start, count)); }
  public void write(String text, int start, int count) throws IOException { write(text.substring(start, start + count)); }
  public Writer append(CharSequence text) throws IOException { write("" + text); return this; }
  public Writer append(char character) throws IOException { write(character); return this; }
  public void flush() throws IOException {}
  public void close() throws IOException { flush(); }
}

public class StringWriter extends Writer {
  private final StringBuffer buffer = new StringBuffer();
  public void write(String text) { buffer.append(text); }
  ${writeUncheckedMethods('StringWriter')}
  public void flush() {}
  public StringBuffer getBuffer() { return buffer; }
  public String toString() { return buffer.toString(); }
}

public class OutputStreamWriter extends Writer {
  private static final int BUFFER_LENGTH = 8192;
  private final OutputStream target;
  private String buffer = "";
  public OutputStreamWriter(OutputStream target) { this.target = target; }
  public OutputStreamWriter(OutputStream target, Charset charset) { this(requireUtf8(target, charset)); }
  public OutputStreamWriter(OutputStream target, String charsetName) throws UnsupportedEncodingException { this(target, Charset.forName(charsetName)); }
  static OutputStream requireUtf8(OutputStream target, Charset charset) {
    if (charset != StandardCharsets.UTF_8) Native.throwFault("unsupported", "output in " + charset);
    return target;
  }
  public void write(String text) throws IOException {
    for (buffer += text; buffer.length() > BUFFER_LENGTH; buffer = buffer.substring(BUFFER_LENGTH)) target.writeText(buffer.substring(0, BUFFER_LENGTH));
  }
  public void flush() throws IOException { target.writeText(buffer); buffer = ""; target.flush(); }
  public void close() throws IOException { flush(); target.close(); }
}

public class BufferedWriter extends Writer {
  private final Writer target;
  public BufferedWriter(Writer target) { this.target = target; }
  public BufferedWriter(Writer target, int bufferLength) { this(target); }
  public void write(String text) throws IOException { target.write(text); }
  public void newLine() throws IOException { write("\n"); }
  public void flush() throws IOException { target.flush(); }
  public void close() throws IOException { target.close(); }
}

public class PrintWriter extends Writer {
  private final Writer target;
  private final boolean flushesLines;
  public PrintWriter(Writer target) { this(target, false); }
  public PrintWriter(Writer target, boolean flushesLines) { this.target = target; this.flushesLines = flushesLines; }
  public PrintWriter(OutputStream target) { this(target, false); }
  public PrintWriter(OutputStream target, boolean flushesLines) { this(new OutputStreamWriter(target), flushesLines); }
  public void write(String text) { target.write(text); }
  private void finishLine() { if (flushesLines) flush(); }
  ${writePrintMethods('PrintWriter')}
  ${writeUncheckedMethods('PrintWriter')}
  public void flush() { target.flush(); }
  public void close() { target.close(); }
}

public abstract class Reader implements Closeable {
  Reader() {}
  public abstract int read() throws IOException;
  public void close() throws IOException {}
  public int read(char[] target) throws IOException { return read(target, 0, target.length); }
  public int read(char[] target, int start, int count) throws IOException {
    int readCount = 0;
    for (int value; readCount < count && (value = read()) >= 0; readCount++) target[start + readCount] = (char) value;
    return readCount == 0 && count > 0 ? -1 : readCount;
  }
  final String readRemainder() {
    String text = "";
    for (int character = read(); character >= 0; character = read()) text += (char) character;
    return text;
  }
}

public class InputStreamReader extends Reader {
  private final Reader decoded;
  public InputStreamReader(InputStream source) { this(source, StandardCharsets.UTF_8); }
  public InputStreamReader(InputStream source, Charset charset) { decoded = source.createReader(charset); }
  public InputStreamReader(InputStream source, String charsetName) throws UnsupportedEncodingException { this(source, Charset.forName(charsetName)); }
  public int read() throws IOException { return decoded.read(); }
}

public class StringReader extends Reader {
  private final String text;
  private int index;
  public StringReader(String text) { this.text = text; }
  public int read() throws IOException { return index < text.length() ? text.charAt(index++) : -1; }
}

public class BufferedReader extends Reader {
  private final Reader source;
  private boolean followsReturn;
  public BufferedReader(Reader source) { this.source = source; }
  public BufferedReader(Reader source, int bufferLength) { this(source); }
  public int read() throws IOException {
    int character = source.read();
    if (followsReturn && character == '\n') character = source.read();
    followsReturn = false;
    return character;
  }
  public String readLine() throws IOException {
    int character = read();
    if (character < 0) return null;
    String line = "";
    for (; character >= 0 && character != '\n' && character != '\r'; character = read()) line += (char) character;
    followsReturn = character == '\r';
    return line;
  }
  public Stream<String> lines() { return Stream.generate(this::readLine).takeWhile(Objects::nonNull); }
}

// It has the default syntax only.
public class StreamTokenizer {
  public static final int TT_EOF = -1, TT_EOL = '\n', TT_NUMBER = -2, TT_WORD = -3;
  private static final Pattern TOKEN = Pattern.compile("(?:[\\x00- ]|/.*)*(?:(-?\\d+\\.?\\d*|-?\\.\\d*)|([a-zA-Z\\xa0-\\uffff][-.a-zA-Z\\d\\xa0-\\uffff]*)|([\"'])(.*?)(?:\\3|(?=[\\r\\n])|$)|(.)|$)");
  private final Matcher tokens;
  private boolean isPushedBack;
  public int ttype = -4;
  public double nval;
  public String sval;
  public StreamTokenizer(Reader source) { tokens = TOKEN.matcher(source.readRemainder()); }
  public void pushBack() { isPushedBack = true; }
  public int nextToken() throws IOException {
    if (isPushedBack) { isPushedBack = false; return ttype; }
    sval = null;
    if (!tokens.find()) return ttype = TT_EOF;
    if (tokens.group(1) != null) { nval = Double.parseDouble(tokens.group(1).replaceFirst("\\.$", ".0")); return ttype = TT_NUMBER; }
    if ((sval = tokens.group(2)) != null) return ttype = TT_WORD;
    if ((sval = tokens.group(4)) != null && sval.contains("\\")) Native.throwFault("unsupported", "an escape in a quoted token");
    return ttype = sval != null ? tokens.group(3).charAt(0) : tokens.group(5) != null ? tokens.group(5).charAt(0) : TT_EOF;
  }
}
`;
